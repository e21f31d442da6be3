import { MAX_UNREAD_COUNT } from '@halal/contracts/notifications';

const LEFT_TO_RIGHT_MARK = '\u200E';

/** `7`, `99+` */
export function formatUnreadCount(unreadCount: number): string {
  return unreadCount < MAX_UNREAD_COUNT ? String(unreadCount) : `${MAX_UNREAD_COUNT - 1}+`;
}

/** An English sentence that starts with an Arabic name would otherwise be laid out from the right. */
export function forceLeftToRight(sentence: string): string {
  return /^[ -~]/.test(sentence) ? sentence : LEFT_TO_RIGHT_MARK + sentence;
}
