import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Polygon, Rect } from 'react-native-svg';

/** The inner radius of two overlapping squares, as a fraction of the outer one. */
const INNER_RADIUS_RATIO = 0.765;
const VERTEX_COUNT = 16;

function getStarPoints(center: number, radius: number): string {
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (index * 2 * Math.PI) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    return `${center + distance * Math.cos(angle)},${center + distance * Math.sin(angle)}`;
  }).join(' ');
}

/** The eight-pointed star, with `children` centered on it. */
export function Star({ size, color, children }: { size: number; color: string; children?: ReactNode }): ReactNode {
  return (
    <View style={[styles.star, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Polygon points={getStarPoints(size / 2, size / 2)} fill={color} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

/** Fills its parent with faint white stars. */
export function StarPattern({ tileSize = 56 }: { tileSize?: number }): ReactNode {
  const patternId = `stars${useId().replace(/\W/g, '')}`;
  return (
    <View style={styles.pattern}>
      <Svg width="100%" height="100%" opacity={0.07}>
        <Defs>
          <Pattern id={patternId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
            <Polygon points={getStarPoints(tileSize * 0.56, tileSize * 0.42)} fill="white" />
            <Circle cx={tileSize * 0.06} cy={tileSize * 0.06} r={tileSize * 0.06} fill="white" />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
  pattern: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
