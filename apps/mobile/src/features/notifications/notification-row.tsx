import type { Notification } from '@halal/contracts/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { formatDateTime } from '../../ui/format.ts';
import { IconBadge } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { forceLeftToRight } from './format.ts';
import { markRead } from './queries.ts';
import { getSubjectPath, openSubjectPath, SUBJECTS } from './subjects.ts';

const DOT_SIZE = 10;

export function NotificationRow({ notification, now }: { notification: Notification; now: Date }): ReactNode {
  const scope = useUserScope();
  const colors = useColors();
  const { id, type, title, body, isRead, createdAt } = notification;
  const timeText = formatDateTime(createdAt, now);

  function openSubject(): void {
    openSubjectPath(router, getSubjectPath(notification));
    if (!isRead) void markRead(scope, id);
  }

  return (
    <Touchable aria-label={`${isRead ? '' : 'Unread: '}${title}. ${body} ${timeText}`} onPress={openSubject}>
      <Row gap={12} style={[styles.row, !isRead && { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <IconBadge source={SUBJECTS[type].icon} tone={SUBJECTS[type].tone} />
        <Column gap={3} isFlexible>
          <Text variant={isRead ? 'bodyStrong' : 'rowTitle'}>{forceLeftToRight(title)}</Text>
          <Text color={isRead ? 'textMuted' : 'text'}>{forceLeftToRight(body)}</Text>
          <Text variant="caption" color="textMuted">
            {timeText}
          </Text>
        </Column>
        {!isRead && <View style={[styles.dot, { backgroundColor: colors.brand }]} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    padding: 14,
    marginBottom: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, marginTop: 6 },
});
