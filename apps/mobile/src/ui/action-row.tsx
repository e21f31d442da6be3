import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ErrorTexts } from '../data/error-text.ts';
import { useAction } from '../data/use-action.ts';
import { ErrorBanner } from './banner.tsx';
import type { IconSource } from './icon.tsx';
import { ListRow } from './rows.tsx';
import { useColors } from './theme.ts';

interface ActionRowProps {
  icon: IconSource;
  title: string;
  subtitle?: string;
  perform: () => Promise<unknown>;
  errorTexts?: ErrorTexts;
}

/** A row that acts instead of navigating. It shows its own progress and failure. */
export function ActionRow({ perform, errorTexts, ...rowProps }: ActionRowProps): ReactNode {
  const action = useAction(perform, errorTexts);
  const { brand } = useColors();
  return (
    <View style={action.errorText !== null && styles.withError}>
      <ListRow
        {...rowProps}
        trailing={action.isRunning && <ActivityIndicator color={brand} aria-label="Working" />}
        onPress={action.run}
      />
      <ErrorBanner message={action.errorText} />
    </View>
  );
}

const styles = StyleSheet.create({ withError: { paddingBottom: 14 } });
