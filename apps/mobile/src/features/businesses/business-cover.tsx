import type { BusinessSummary } from '@halal/contracts/businesses';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Photo } from '../../ui/photo.tsx';
import { StarPattern } from '../../ui/star.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { CATEGORY_STYLES } from './categories.ts';
import { selectCoverIcon } from './cover-icons.ts';

/** Laid over the category color, so that neighbors in a list differ in tone. */
const TINTS = ['transparent', '#00000038', '#E5AC3A59', '#5A0F2E66', '#E5AC3A2E', '#2B160A6B', '#9F123947'];

function selectTint(businessId: string): string | undefined {
  return TINTS[Number.parseInt(businessId.slice(0, 6), 16) % TINTS.length];
}

interface BusinessCoverProps {
  business: Pick<BusinessSummary, 'id' | 'name' | 'category' | 'cuisines' | 'coverPhoto'>;
  height: number;
  /** Defaults to `height`. */
  width?: DimensionValue;
  radius?: number;
}

/** The first photo, above a pattern that shows while it loads and when there is none. */
export function BusinessCover({
  business,
  height,
  width = height,
  radius = RADIUS.input,
}: BusinessCoverProps): ReactNode {
  const { color } = CATEGORY_STYLES[business.category];
  return (
    <View style={[styles.cover, { width, height, borderRadius: radius, backgroundColor: color }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: selectTint(business.id) }]} />
      {!business.coverPhoto && <StarPattern tileSize={Math.max(26, height / 4)} />}
      <View>
        <Icon source={selectCoverIcon(business)} size={Math.min(height * 0.4, 72)} color="onHero" />
      </View>
      {business.coverPhoto && <Photo path={business.coverPhoto} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' } });
