import type { BusinessSummary } from '@halal/contracts/businesses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/layout.tsx';
import { Tag } from '../../ui/tag.tsx';
import { COMPACT_MAX_FONT_SCALE, Text } from '../../ui/text.tsx';
import { MIN_TOUCH_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { BusinessCover } from './business-cover.tsx';
import { BusinessFacts } from './business-facts.tsx';
import { HalalTags } from './halal-tags.tsx';

export const BUSINESS_ROW_COVER_SIZE = 76;

export function openBusiness(businessId: string): void {
  router.push(`/businesses/${businessId}`);
}

interface BusinessRowProps {
  business: BusinessSummary;
  distanceMeters?: number | null;
  /** An extra line, such as the address or the date of a visit. */
  note?: string;
  /** The position in a ranked list, shown on the cover. */
  rank?: number;
  /** An icon button beside the name. */
  accessory?: ReactNode;
  /** Defaults to opening the business. */
  onPress?: () => void;
}

export function BusinessRow({
  business,
  distanceMeters,
  note,
  rank,
  accessory,
  onPress = () => openBusiness(business.id),
}: BusinessRowProps): ReactNode {
  return (
    <View>
      <Touchable onPress={onPress} style={styles.main}>
        <View>
          <BusinessCover business={business} height={BUSINESS_ROW_COVER_SIZE} />
          {rank !== undefined && (
            <View style={styles.rank}>
              <Tag label={`No. ${rank}`} tone="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} />
            </View>
          )}
        </View>
        <Column gap={3} isFlexible style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2} style={accessory ? styles.nameBesideAccessory : undefined}>
            {business.name}
          </Text>
          <BusinessFacts business={business} distanceMeters={distanceMeters} />
          {note !== undefined && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {note}
            </Text>
          )}
          <HalalTags business={business} />
        </Column>
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 8 },
  rank: { position: 'absolute', top: 4, start: 4 },
  text: { alignSelf: 'center' },
  nameBesideAccessory: { marginEnd: MIN_TOUCH_SIZE },
  // It lies over the row, so that the lines under the name have the whole width.
  accessory: { position: 'absolute', top: 0, end: 0 },
});
