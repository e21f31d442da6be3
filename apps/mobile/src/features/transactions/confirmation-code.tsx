import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text.tsx';

export function ConfirmationCode({ code }: { code: string }): ReactNode {
  // A screen reader would otherwise read the code as a word.
  return (
    <Text variant="title" maxFontSizeMultiplier={1.1} aria-label={code.split('').join(' ')} style={styles.code}>
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, letterSpacing: 3 } });
