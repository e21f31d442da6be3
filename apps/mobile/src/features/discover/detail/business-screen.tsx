import type { BusinessDetail } from '@halal/contracts/discover';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Query } from '../../../data/queries.ts';
import { useServices } from '../../../device/services.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { ErrorState } from '../../../ui/empty-state.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { StaleNotice } from '../../../ui/query-view.tsx';
import { goBack, Screen } from '../../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, SCREEN_PADDING, useColors } from '../../../ui/theme.ts';
import { useRefreshControl } from '../../../ui/use-refresh-control.tsx';
import { useMemberGate } from '../../auth/session.ts';
import { useBusinessDetail } from '../../businesses/queries.ts';
import { FavoriteButton } from '../../saved-places/favorite-button.tsx';
import { useOfflineDetail } from '../../saved-places/offline-details.ts';
import { DetailContent } from './detail-content.tsx';
import { GALLERY_HEIGHT, PhotoGallery } from './photo-gallery.tsx';

const HEADER_HEIGHT = 60;

function formatShareText({ id, name, address }: BusinessDetail): string {
  return [name, address, `Open in Halal Directory: halaldirectory://businesses/${id}`].filter(Boolean).join('\n');
}

/** Floats above the gallery, and turns solid once the gallery has scrolled away. */
function DetailHeader({ business, isSolid }: { business: BusinessDetail; isSolid: boolean }): ReactNode {
  const { sharing } = useServices();
  const { background } = useColors();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Row
      gap={10}
      style={[
        styles.header,
        { paddingTop: top, minHeight: top + HEADER_HEIGHT },
        isSolid ? { backgroundColor: background } : styles.scrim,
      ]}
    >
      {isFocused && !isSolid && <StatusBar style="light" />}
      <IconButton icon={ChevronLeft} variant="floating" accessibilityLabel="Back" onPress={goBack} />
      <Column isFlexible>
        {isSolid && (
          <Text variant="rowTitle" numberOfLines={1}>
            {business.name}
          </Text>
        )}
      </Column>
      <IconButton
        icon={Share}
        variant="floating"
        accessibilityLabel="Share"
        onPress={() => sharing.shareText(formatShareText(business))}
      />
      <FavoriteButton business={business} variant="floating" />
    </Row>
  );
}

function LoadedBusiness({ business, query }: { business: BusinessDetail; query: Query<BusinessDetail> }): ReactNode {
  const { background, border } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const runAsMember = useMemberGate();
  const [isGalleryHidden, setIsGalleryHidden] = useState(false);
  const { merchantCode } = business;

  return (
    <Column isFlexible style={{ backgroundColor: background }}>
      <DetailHeader business={business} isSolid={isGalleryHidden} />
      <ScrollView
        refreshControl={useRefreshControl(query.refresh)}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsGalleryHidden(nativeEvent.contentOffset.y > GALLERY_HEIGHT - RADIUS.hero - HEADER_HEIGHT - top)
        }
      >
        <PhotoGallery business={business} />
        <Column
          gap={14}
          style={[
            styles.sheet,
            { backgroundColor: background, paddingBottom: SCREEN_PADDING + (merchantCode ? 0 : bottom) },
          ]}
        >
          <StaleNotice query={query} />
          <DetailContent business={business} />
        </Column>
      </ScrollView>
      {merchantCode && (
        <View style={[styles.footer, { borderColor: border, paddingBottom: bottom + 12 }]}>
          <Button
            label="Pay here"
            icon={ScanLine}
            onPress={() => runAsMember(() => router.push(`/pay/${merchantCode}`))}
          />
        </View>
      )}
    </Column>
  );
}

function DetailSkeleton(): ReactNode {
  const { background, surfaceMuted } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Column isFlexible style={{ backgroundColor: background }}>
      <Row style={[styles.header, { paddingTop: top, minHeight: top + HEADER_HEIGHT }]}>
        <IconButton icon={ChevronLeft} variant="floating" accessibilityLabel="Back" onPress={goBack} />
      </Row>
      <View style={{ height: GALLERY_HEIGHT, backgroundColor: surfaceMuted }} />
      <View style={[styles.sheet, { backgroundColor: background }]}>
        <Skeleton>
          <SkeletonBlock width="60%" height={28} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock height={66} radius={RADIUS.input} />
          <SkeletonBlock height={160} radius={RADIUS.card} />
        </Skeleton>
      </View>
    </Column>
  );
}

export function BusinessScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const onlineQuery = useBusinessDetail(id);
  const offlineDetail = useOfflineDetail(id);
  const query = { ...onlineQuery, data: onlineQuery.data ?? offlineDetail };
  if (query.data) return <LoadedBusiness business={query.data} query={query} />;
  if (!query.error) return <DetailSkeleton />;
  return (
    <Screen>
      <ErrorState error={query.error} onRetry={query.refresh} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  // Keeps the light status bar legible on a bright photo.
  scrim: { backgroundImage: 'linear-gradient(rgba(0, 0, 0, 0.45), rgba(0, 0, 0, 0))' },
  sheet: {
    marginTop: -RADIUS.hero,
    paddingTop: 20,
    paddingHorizontal: SCREEN_PADDING,
    borderTopStartRadius: RADIUS.hero,
    borderTopEndRadius: RADIUS.hero,
  },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 12, borderTopWidth: 1 },
});
