import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { StarPattern } from './star.tsx';
import { RADIUS, TONE_COLORS, useColors, type Tone } from './theme.ts';

/** A bordered surface, or a soft block of color when it has a `tone`. */
export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }): ReactNode {
  const colors = useColors();
  const toneStyle = tone
    ? { backgroundColor: colors[TONE_COLORS[tone].background] }
    : { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
  return <View style={[styles.card, toneStyle, style]} {...props} />;
}

/** The dark green card with the star pattern. Its text takes the `onHero` colors. */
export function HeroCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View style={[styles.hero, { backgroundColor: useColors().hero }, style]} {...props}>
      <StarPattern tileSize={44} />
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 16, gap: 12, overflow: 'hidden' },
  hero: { borderRadius: RADIUS.hero, padding: 18, overflow: 'hidden' },
  divider: { height: 1 },
  group: { paddingVertical: 0, gap: 0 },
});
