import { Camera, Map as NativeMap, Marker } from '@maplibre/maplibre-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { createPlainStyle, FIT_PADDING, type Maps, type MapViewProps, MARKER_OFFSETS } from '../maps.ts';

function MapView({ styleUrl, backgroundColor, bounds, markers, onUserMove, onZoomChange, onPressMap }: MapViewProps) {
  const [failedStyleUrl, setFailedStyleUrl] = useState<string | null>(null);
  return (
    <NativeMap
      mapStyle={styleUrl === null || styleUrl === failedStyleUrl ? createPlainStyle(backgroundColor) : styleUrl}
      // Android does not clip a SurfaceView to the scroll view around it.
      androidView="texture"
      // A map that pans takes the drag from the page, so one that shows all markers pans only after a zoom gesture.
      dragPan={bounds === null || onPressMap !== undefined}
      touchRotate={false}
      touchPitch={false}
      logo={false}
      scaleBar
      onDidFailLoadingMap={() => setFailedStyleUrl(styleUrl)}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onUserMove();
      }}
      onRegionDidChange={({ nativeEvent }) => onZoomChange(nativeEvent.zoom)}
      onPress={({ nativeEvent: { lngLat } }) => onPressMap?.({ lng: lngLat[0], lat: lngLat[1] })}
    >
      {bounds === null ? <Camera /> : <Camera bounds={bounds} padding={FIT_PADDING} duration={0} />}
      {markers.map(({ id, lat, lng, label, content, anchor, zIndex, onPress }) => (
        <Marker
          key={id}
          id={id}
          lngLat={[lng, lat]}
          anchor={anchor}
          offset={MARKER_OFFSETS[anchor]}
          style={{ zIndex }}
          onPress={onPress}
        >
          <View accessible role={onPress ? 'button' : 'img'} aria-label={label}>
            {content}
          </View>
        </Marker>
      ))}
    </NativeMap>
  );
}

export const maps: Maps = { MapView };
