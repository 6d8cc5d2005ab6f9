import { TILE_PIXELS, TILE_POINTS, TILED_AREA } from '@furasira/contract/rules/tiles';
import { useIsFocused } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { LocalTile, Marker, type Region } from 'react-native-maps';
import type { MapFrame } from '../../utils/map-frame';
import type { MapPinProps, Maps, MapSurfaceProps } from '../maps';

const onAndroid = Platform.OS === 'android';
const CENTRED = { x: 0.5, y: 0.5 };

/** Where `plugins/with-map-tiles` puts them. iOS wants a plain path, not a file address. */
function tilePath(): string {
  const inBundle = 'tiles/{z}/{x}/{y}.png';
  if (onAndroid) return inBundle;
  return `${decodeURI(Paths.bundle.uri).replace(/^file:\/\/|\/$/g, '')}/${inBundle}`;
}

function regionOf({ centre, zoom, width, height }: MapFrame): Region {
  const degreesPerPoint = 360 / (TILE_POINTS * 2 ** zoom);
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: height * degreesPerPoint * Math.cos((centre.lat * Math.PI) / 180),
    longitudeDelta: width * degreesPerPoint,
  };
}

function TiledMap({ frame, onPress, children }: MapSurfaceProps): ReactNode {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionOf(frame));
  }, [ready, frame]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(frame)}
      // iOS has no empty map type: there the tile overlay itself replaces Apple's map.
      mapType={onAndroid ? 'none' : 'standard'}
      userInterfaceStyle="light"
      minZoomLevel={TILED_AREA.minZoom}
      maxZoomLevel={TILED_AREA.maxZoom}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      <LocalTile pathTemplate={tilePath()} tileSize={TILE_PIXELS} useAssets={onAndroid} />
      {children}
    </MapView>
  );
}

/** Android's map loses track of markers that change while another screen covers it, so it is made anew. */
function Surface(props: MapSurfaceProps): ReactNode {
  const focused = useIsFocused();
  return (focused || !onAndroid) && <TiledMap {...props} />;
}

function Pin({ lat, lng, label, layer, glideMs, onPress, children }: MapPinProps): ReactNode {
  const marker = useRef<ComponentRef<typeof Marker>>(null);
  const position = { latitude: lat, longitude: lng };
  // A new `coordinate` would make the marker jump, so one that glides keeps its first.
  const [firstPosition] = useState(position);
  useEffect(() => {
    if (glideMs > 0) marker.current?.animateMarkerToCoordinate({ latitude: lat, longitude: lng }, glideMs);
  }, [lat, lng, glideMs]);
  // Android shows a snapshot of the badge, which a selection changes along with the layer.
  useEffect(() => marker.current?.redraw(), [layer]);

  return (
    <Marker
      ref={marker}
      coordinate={glideMs > 0 ? firstPosition : position}
      anchor={CENTRED}
      zIndex={layer}
      accessibilityLabel={label}
      stopPropagation
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

// Google's map view crashes without a key, even when it draws nothing but our own tiles.
const canDraw = !onAndroid || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

export const maps: Maps | undefined = canDraw ? { Surface, Pin } : undefined;
