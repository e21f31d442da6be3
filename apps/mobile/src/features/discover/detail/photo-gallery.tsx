import type { BusinessDetail } from '@halal/contracts/discover';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Photo } from '../../../ui/photo.tsx';
import { Tag } from '../../../ui/tag.tsx';
import { RADIUS, SCREEN_PADDING, useColors } from '../../../ui/theme.ts';
import { BusinessCover } from '../../businesses/business-cover.tsx';

export const GALLERY_HEIGHT = 280;

export function PhotoGallery({ business }: { business: BusinessDetail }): ReactNode {
  const { photos } = business;
  const { surfaceMuted } = useColors();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  if (photos.length === 0) return <BusinessCover business={business} width="100%" height={GALLERY_HEIGHT} radius={0} />;

  return (
    <View style={{ backgroundColor: surfaceMuted }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <FlatList
        data={photos}
        keyExtractor={(path) => path}
        horizontal
        pagingEnabled
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Photo
            path={item}
            isFullSize
            accessibilityLabel={`Photo ${index + 1} of ${photos.length}`}
            style={{ width, height: GALLERY_HEIGHT }}
          />
        )}
      />
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Tag label={`${pageIndex + 1} / ${photos.length}`} tone="neutral" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ counter: { position: 'absolute', end: SCREEN_PADDING, bottom: RADIUS.hero + 10 } });
