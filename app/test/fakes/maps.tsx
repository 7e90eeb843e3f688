import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/adapters/maps.ts';

/** Renders every marker. A test fires the map's events, such as `userMove`, on the element with the test id `map`. */
function MapView({ markers, fallback: _fallback, ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, label, onPress }) => (
        <Pressable key={id} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress} />
      ))}
    </View>
  );
}

export function createFakeMaps() {
  return { MapView };
}
