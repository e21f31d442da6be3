import { getThumbnailPath } from '@halal/contracts/uploads';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { useApiClient } from '../data/scope.ts';

interface PhotoProps {
  /** The server path of an uploaded photo. */
  path: string;
  /** Lists use the default, a thumbnail. */
  isFullSize?: boolean;
  accessibilityLabel?: string;
  style: StyleProp<ImageStyle>;
}

export function Photo({ path, isFullSize, accessibilityLabel, style }: PhotoProps): ReactNode {
  const { resolveUrl } = useApiClient();
  const thumbnail = { uri: resolveUrl(getThumbnailPath(path)) };
  return (
    <Image
      source={isFullSize ? { uri: resolveUrl(path) } : thumbnail}
      placeholder={isFullSize ? thumbnail : undefined}
      placeholderContentFit="cover"
      contentFit="cover"
      recyclingKey={path}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={style}
    />
  );
}
