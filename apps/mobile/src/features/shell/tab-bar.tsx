import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

interface Tab {
  name: string;
  path: string;
  label: string;
  icon: IconSource;
  isProminent?: boolean;
}

const MEMBER_TABS: Tab[] = [
  { name: 'index', path: '/', label: 'Discover', icon: Compass },
  { name: 'saved', path: '/saved', label: 'Saved', icon: Bookmark },
  // The scanner opens above the tabs, so the camera stops when it is closed.
  { name: 'scan', path: '/scan', label: 'Pay', icon: ScanLine, isProminent: true },
  { name: 'give', path: '/give', label: 'Give', icon: HandHeart },
  { name: 'profile', path: '/profile', label: 'Profile', icon: CircleUserRound },
];

const OWNER_TABS: Tab[] = [...MEMBER_TABS, { name: 'dashboard', path: '/dashboard', label: 'Business', icon: Store }];

function TabButton({ tab, isActive }: { tab: Tab; isActive: boolean }): ReactNode {
  const { brand } = useColors();
  const color = isActive ? 'brand' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={isActive}
      onPress={() => router.navigate(tab.path)}
      style={styles.tab}
    >
      <View style={[styles.icon, tab.isProminent && { backgroundColor: brand }]}>
        <Icon source={tab.icon} size={tab.isProminent ? 20 : 24} color={tab.isProminent ? 'onBrand' : color} />
      </View>
      <Text
        variant={isActive ? 'tag' : 'captionStrong'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ activeName, isOwner }: { activeName: string | undefined; isOwner: boolean }): ReactNode {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 6);
  return (
    <Row
      gap={0}
      role="tablist"
      testID="tab-bar"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom }]}
    >
      {(isOwner ? OWNER_TABS : MEMBER_TABS).map((tab) => (
        <TabButton key={tab.name} tab={tab} isActive={tab.name === activeName} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: 4 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  icon: { width: 50, height: 32, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11, lineHeight: 16 },
});
