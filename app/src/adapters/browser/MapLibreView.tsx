import 'maplibre-gl/dist/maplibre-gl.css';
import type { Translate } from '@patrol/domain/locales/translate';
import {
  Map as MapLibreMap,
  type MapMouseEvent,
  Marker,
  NavigationControl,
  ScaleControl,
  setWorkerUrl,
} from 'maplibre-gl';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { createPlainStyle, FIT_PADDING, type MapMarker, type MapViewProps, MARKER_OFFSETS } from '../maps.ts';

setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

/** Throws if the browser has no WebGL. */
function createMap(container: HTMLElement, t: Translate): MapLibreMap {
  const map = new MapLibreMap({
    container,
    // Credits the sources of the style only, so a map without tiles has no empty control.
    attributionControl: {},
    // The wheel and a single finger scroll the page that contains the map.
    cooperativeGestures: true,
    dragRotate: false,
    touchPitch: false,
    locale: {
      'Map.Title': t('map.title'),
      'NavigationControl.ZoomIn': t('map.zoomIn'),
      'NavigationControl.ZoomOut': t('map.zoomOut'),
      'AttributionControl.ToggleAttribution': t('map.attribution'),
      'CooperativeGesturesHandler.WindowsHelpText': t('map.wheelHint'),
      'CooperativeGesturesHandler.MacHelpText': t('map.wheelHintMac'),
      'CooperativeGesturesHandler.MobileHelpText': t('map.touchHint'),
    },
  });
  map.touchZoomRotate.disableRotation();
  return map.addControl(new NavigationControl({ showCompass: false }), 'top-left').addControl(new ScaleControl());
}

function MarkerPortal({ map, lat, lng, label, content, anchor, zIndex, onPress }: MapMarker & { map: MapLibreMap }) {
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), anchor, offset: MARKER_OFFSETS[anchor] }),
  );
  useEffect(() => {
    marker.getElement().style.setProperty('z-index', String(zIndex));
    marker.setLngLat([lng, lat]).addTo(map);
    return () => void marker.remove();
  }, [marker, map, lat, lng, zIndex]);
  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {content}
      </View>
    ),
    marker.getElement(),
  );
}

function MapContent({ map, ...props }: MapViewProps & { map: MapLibreMap }) {
  const { styleUrl, backgroundColor, bounds, markers, onUserMove, onZoomChange, onPressMap } = props;
  const reportMove = useEffectEvent((originalEvent: unknown) => {
    if (originalEvent !== undefined) onUserMove();
  });
  const reportZoom = useEffectEvent(() => onZoomChange(map.getZoom()));
  const reportPress = useEffectEvent(({ lngLat }: MapMouseEvent) => onPressMap?.(lngLat.wrap()));
  const fitBounds = useEffectEvent(() => {
    if (bounds !== null) map.fitBounds(bounds, { padding: FIT_PADDING, animate: false });
  });

  useEffect(() => {
    const subscriptions = [
      map.on('movestart', ({ originalEvent }) => reportMove(originalEvent)),
      map.on('moveend', () => reportZoom()),
      map.on('click', (event) => reportPress(event)),
      map.on('resize', () => fitBounds()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);

  useEffect(() => {
    map.setStyle(styleUrl ?? createPlainStyle(backgroundColor), { diff: false });
  }, [map, styleUrl, backgroundColor]);

  const boundsKey = bounds?.join();
  useEffect(() => fitBounds(), [map, boundsKey]);

  // MapLibre cannot change the anchor of an existing marker.
  return markers.map((marker) => <MarkerPortal key={`${marker.id} ${marker.anchor}`} map={map} {...marker} />);
}

export function MapLibreView(props: MapViewProps) {
  const t = useTranslate();
  const [map, setMap] = useState<MapLibreMap | 'unsupported' | null>(null);
  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      try {
        const createdMap = createMap(container, t);
        setMap(createdMap);
        return () => createdMap.remove();
      } catch {
        setMap('unsupported');
      }
    },
    [t],
  );

  if (map === 'unsupported') return props.fallback;
  return (
    <>
      {/* The canvas stays transparent if the style fails to load, so the container supplies the background. */}
      <div ref={attachMap} style={{ flex: 1, backgroundColor: props.backgroundColor }} />
      {map && <MapContent map={map} {...props} />}
    </>
  );
}
