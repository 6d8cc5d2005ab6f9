import 'leaflet/dist/leaflet.css';
import type { MapPinProps, Maps, MapSurfaceProps } from '@furasira/app/src/device/maps';
import { mapColors } from '@furasira/app/src/theme';
import { TILED_AREA } from '@furasira/contract/rules/tiles';
import * as leaflet from 'leaflet';
import { createContext, use, useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

const { north, south, west, east, minZoom, maxZoom } = TILED_AREA;
const bounds = leaflet.latLngBounds([south, west], [north, east]);

const MapContext = createContext<leaflet.Map | undefined>(undefined);

function Surface({ frame, onPress, children }: MapSurfaceProps): ReactNode {
  const [map, setMap] = useState<leaflet.Map>();

  const mount = useCallback((element: HTMLDivElement) => {
    const created = leaflet.map(element, {
      minZoom,
      maxZoom,
      maxBounds: bounds.pad(0.25),
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      // Leaflet throws when a map is removed in the middle of this animation.
      zoomAnimation: false,
    });
    leaflet.tileLayer('/tiles/{z}/{x}/{y}.png', { bounds }).addTo(created);
    setMap(created);
    return () => void created.remove();
  }, []);

  useEffect(() => {
    map?.invalidateSize({ pan: false }).setView(frame.centre, frame.zoom, { animate: false });
  }, [map, frame]);

  const onClick = useEffectEvent(({ lat, lng }: leaflet.LatLng) => onPress?.({ lat, lng }));
  useEffect(() => void map?.on('click', ({ latlng }) => onClick(latlng)), [map]);

  return (
    <MapContext value={map}>
      <div ref={mount} style={{ position: 'absolute', inset: 0, zIndex: 0, background: mapColors.land }} />
      {children}
    </MapContext>
  );
}

function glide(marker: leaflet.Marker, to: leaflet.LatLngLiteral, milliseconds: number): () => void {
  const from = marker.getLatLng();
  const start = performance.now();
  let request = 0;
  function step(): void {
    const done = milliseconds > 0 ? Math.min(1, (performance.now() - start) / milliseconds) : 1;
    marker.setLatLng([from.lat + (to.lat - from.lat) * done, from.lng + (to.lng - from.lng) * done]);
    if (done < 1) request = requestAnimationFrame(step);
  }
  step();
  return () => cancelAnimationFrame(request);
}

function Pin({ lat, lng, label, size, layer, glideMs, onPress, children }: MapPinProps): ReactNode {
  const map = use(MapContext);
  const [host] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    leaflet.marker([lat, lng], {
      icon: leaflet.divIcon({ html: host, className: '', iconSize: [0, 0] }),
      keyboard: false,
      interactive: onPress !== undefined,
    }),
  );

  useEffect(() => {
    map?.addLayer(marker);
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setZIndexOffset(layer * 1000), [marker, layer]);
  useEffect(() => glide(marker, { lat, lng }, glideMs), [marker, lat, lng, glideMs]);

  const shared = { 'aria-label': label, style: { width: size, height: size, margin: -size / 2 }, children };
  return createPortal(
    onPress ? <Pressable role="button" onPress={onPress} {...shared} /> : <View role="img" {...shared} />,
    host,
  );
}

/** Leaflet, on the tiles that the phone app bundles. */
export const maps: Maps = { Surface, Pin };
