import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';

const MIN_REGULAR_WINDOW_HEIGHT = 720;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}

/** True when a short window or large text leaves no height for decoration above the keypad or the result. */
export function useIsCompactWindow(): boolean {
  const isLargeText = useIsLargeText();
  return useIsShortWindow() || isLargeText;
}
