import type { BusinessSummary } from '@halal/contracts/businesses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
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
  /** A control at the end of the row. */
  accessory?: ReactNode;
  /** Defaults to opening the business. */
  onPress?: () => void;
}

export function BusinessRow({
  business,
  distanceMeters,
  note,
  accessory,
  onPress = () => openBusiness(business.id),
}: BusinessRowProps): ReactNode {
  return (
    <Row gap={0}>
      <Touchable onPress={onPress} style={styles.main}>
        <BusinessCover business={business} height={BUSINESS_ROW_COVER_SIZE} />
        <Column gap={3} isFlexible>
          <Text variant="rowTitle" numberOfLines={2}>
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
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});
