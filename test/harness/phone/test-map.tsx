import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** The label of each marker render, in order. */
export const markerRenderLabels = [];

function Marker({ accessibilityLabel, onPress, children }) {
  markerRenderLabels.push(accessibilityLabel);
  return (
    <Pressable role={onPress ? 'button' : 'img'} aria-label={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

/** Renders every marker. Tests pan with the `regionChange` event of the `map` test id, and tap with `mapPress`. */
export function createTestMap(device) {
  function MapView({ ref, onRegionChange, onPress, onLoadFailure, children }) {
    useImperativeHandle(ref, () => ({ moveToRegion: (region) => onRegionChange?.(region) }));
    useEffect(() => {
      if (device.getState().isMapFailing) onLoadFailure?.();
    }, [onLoadFailure]);
    return (
      <View testID="map" onRegionChange={onRegionChange} onMapPress={onPress}>
        {children}
      </View>
    );
  }
  return { MapView, Marker };
}
