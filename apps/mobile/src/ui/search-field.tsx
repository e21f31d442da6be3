import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from './button.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { FONT_FAMILIES, RADIUS, useColors } from './theme.ts';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  maxLength: number;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  onSubmit,
  maxLength,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap={10} style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon source={Search} />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={maxLength}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          color="textMuted"
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.pill, borderWidth: 1, paddingStart: 16, paddingEnd: 4 },
  input: { flex: 1, minWidth: 0, minHeight: 48, fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
});
