import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './card.tsx';
import { RADIUS, useColors } from './theme.ts';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, borderStartWidth: 1, borderEndWidth: 1 },
  first: { borderTopWidth: 1, borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
});
