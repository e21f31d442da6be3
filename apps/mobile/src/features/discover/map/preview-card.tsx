import type { BusinessSummary } from '@halal/contracts/businesses';
import type { Pin } from '@halal/contracts/discover';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorText } from '../../../data/error-text.ts';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/rows.tsx';
import { Skeleton, SkeletonRow } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { FLOATING_SHADOW, RADIUS, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { BusinessCover } from '../../businesses/business-cover.tsx';
import { BusinessFacts } from '../../businesses/business-facts.tsx';
import { openBusiness } from '../../businesses/business-row.tsx';
import { CATEGORY_STYLES } from '../../businesses/categories.ts';
import { CategoryPin } from '../../businesses/category-pin.tsx';
import { HalalTags } from '../../businesses/halal-tags.tsx';
import { useBusinessDetail } from '../../businesses/queries.ts';
import { FavoriteButton } from '../../saved-places/favorite-button.tsx';
import { useDistanceMeters } from '../origin.ts';

const COVER_SIZE = 96;

function BusinessPreview({ business }: { business: BusinessSummary }): ReactNode {
  const distanceMeters = useDistanceMeters(business);
  return (
    <>
      <Touchable onPress={() => openBusiness(business.id)} style={styles.preview}>
        <BusinessCover business={business} height={COVER_SIZE} />
        <Column gap={4} isFlexible style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {business.name}
          </Text>
          <BusinessFacts business={business} distanceMeters={distanceMeters} isDetailed />
          <HalalTags business={business} />
        </Column>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton business={business} variant="plain" />
      </View>
    </>
  );
}

function PinRow({ pin, subtitle }: { pin: Pin; subtitle: string }): ReactNode {
  return (
    <ListRow
      leading={<CategoryPin category={pin.category} />}
      title={pin.name}
      subtitle={subtitle}
      onPress={() => openBusiness(pin.id)}
    />
  );
}

function PinPreview({ pin }: { pin: Pin }): ReactNode {
  const { data, error } = useBusinessDetail(pin.id);
  if (data) return <BusinessPreview business={data} />;
  if (error) return <PinRow pin={pin} subtitle={getErrorText(error)} />;
  return (
    <Skeleton>
      <SkeletonRow imageSize={COVER_SIZE - 16} />
    </Skeleton>
  );
}

function StackPreview({ pins }: { pins: Pin[] }): ReactNode {
  return (
    <>
      <Text variant="rowTitle" role="heading" style={styles.stackTitle}>
        {pins.length} places at this address
      </Text>
      <ScrollView style={styles.stackList}>
        {pins.map((pin) => (
          <PinRow key={pin.id} pin={pin} subtitle={CATEGORY_STYLES[pin.category].label} />
        ))}
      </ScrollView>
    </>
  );
}

export function PreviewCard({ pins }: { pins: [Pin, ...Pin[]] }): ReactNode {
  return (
    <View style={[styles.card, { backgroundColor: useColors().surface }]}>
      {pins.length > 1 ? <StackPreview pins={pins} /> : <PinPreview pin={pins[0]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero, padding: 12, boxShadow: FLOATING_SHADOW },
  preview: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  text: { alignSelf: 'center' },
  name: { fontSize: 17, marginEnd: 32 },
  favorite: { position: 'absolute', top: 6, end: 4 },
  stackTitle: { padding: 4 },
  stackList: { maxHeight: 224 },
});
