import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMonth } from './format.ts';
import { Text } from './text.tsx';

interface MonthHeadingProps {
  timestamp: string;
  /** That of the row above, if there is one. */
  previousTimestamp: string | undefined;
}

/** Names the month above its first row in a list that is sorted by time, and renders nothing above the others. */
export function MonthHeading({ timestamp, previousTimestamp }: MonthHeadingProps): ReactNode {
  const month = formatMonth(timestamp);
  if (previousTimestamp && formatMonth(previousTimestamp) === month) return null;
  return (
    <Text variant="section" role="heading" style={styles.heading}>
      {month}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 14, marginBottom: 2 } });
