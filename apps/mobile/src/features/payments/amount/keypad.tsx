import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { FONT_FAMILIES, MIN_TOUCH_SIZE } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { DECIMAL_KEY, DELETE_KEY } from './keypad-input.ts';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', DELETE_KEY],
];

const KEY_LABELS: Record<string, string> = { [DECIMAL_KEY]: 'Decimal point', [DELETE_KEY]: 'Delete' };

export function Keypad({
  hasDecimalKey,
  onKeyPress,
}: {
  hasDecimalKey: boolean;
  onKeyPress: (key: string) => void;
}): ReactNode {
  function renderKey(key: string): ReactNode {
    if (key === DECIMAL_KEY && !hasDecimalKey) return <View key={key} style={styles.key} />;
    return (
      <Touchable key={key} aria-label={KEY_LABELS[key] ?? key} onPress={() => onKeyPress(key)} style={styles.key}>
        {key === DELETE_KEY ? (
          <Icon source={Delete} size={26} />
        ) : (
          <Text variant="title" style={styles.digit}>
            {key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join()} gap={0} style={styles.row}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 4, maxHeight: 280 },
  row: { flexGrow: 1, alignItems: 'stretch' },
  key: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  digit: { fontFamily: FONT_FAMILIES.semibold },
});
