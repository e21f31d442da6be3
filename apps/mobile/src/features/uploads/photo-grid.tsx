import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Photo } from '../../ui/photo.tsx';
import { Tag } from '../../ui/tag.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';

const GAP = 8;

interface PhotoGridProps {
  /** The first is the cover. */
  paths: string[];
  onChange: (paths: string[]) => void;
}

function PhotoTile({ paths, path, onChange }: PhotoGridProps & { path: string }): ReactNode {
  const { surfaceMuted } = useColors();
  const isCover = path === paths[0];
  const name = `Photo ${paths.indexOf(path) + 1}`;
  const otherPaths = paths.filter((otherPath) => otherPath !== path);
  return (
    <View style={isCover ? styles.coverCell : styles.cell}>
      <View style={[styles.tile, { backgroundColor: surfaceMuted }]}>
        <Photo path={path} isFullSize={isCover} accessibilityLabel={name} style={StyleSheet.absoluteFill} />
        <Row style={styles.controls}>
          {isCover ? (
            <Tag label="Cover photo" tone="accent" icon={Star} />
          ) : (
            <IconButton
              icon={Star}
              variant="floating"
              accessibilityLabel={`Make ${name} the cover`}
              onPress={() => onChange([path, ...otherPaths])}
            />
          )}
          <IconButton
            icon={X}
            variant="floating"
            accessibilityLabel={`Remove ${name}`}
            onPress={() => onChange(otherPaths)}
          />
        </Row>
      </View>
    </View>
  );
}

/** The cover at full width, above the other photos in two columns. */
export function PhotoGrid(props: PhotoGridProps): ReactNode {
  return (
    <Row gap={0} isWrapping style={styles.grid}>
      {props.paths.map((path) => (
        <PhotoTile key={path} path={path} {...props} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -GAP / 2 },
  coverCell: { width: '100%', aspectRatio: 16 / 9, padding: GAP / 2 },
  cell: { width: '50%', aspectRatio: 5 / 4, padding: GAP / 2 },
  tile: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  controls: { padding: GAP, alignItems: 'flex-start', justifyContent: 'space-between' },
});
