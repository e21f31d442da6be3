import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { formatUnreadCount } from './format.ts';
import { useLatestNotifications } from './queries.ts';
import { INBOX_PATH } from './subjects.ts';

export function NotificationsButton(): ReactNode {
  const colors = useColors();
  const unreadCount = useLatestNotifications().data?.unreadCount ?? 0;
  const countText = formatUnreadCount(unreadCount);

  return (
    <IconButton
      icon={Bell}
      accessibilityLabel={unreadCount > 0 ? `Notifications, ${countText} unread` : 'Notifications'}
      onPress={() => router.push(INBOX_PATH)}
    >
      {unreadCount > 0 && (
        <View style={[styles.count, { backgroundColor: colors.brand, borderColor: colors.background }]}>
          <Text variant="tag" color="onBrand" maxFontSizeMultiplier={1} numberOfLines={1} isCentered>
            {countText}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -6,
    end: -6,
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
