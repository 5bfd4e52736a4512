import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useTheme from '../../src/hooks/useTheme';
import {
  MAP_COLORS,
  createBasemapLayer,
  getBasemapBounds,
} from './createBasemapLayer';
import MapMarker from './MapMarker';
import NoBasemapNotice from './NoBasemapNotice';

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  preferCanvas: true,
  // A zoom animation ends in a timer that throws if the map is removed first.
  zoomAnimation: false,
  trackResize: false,
  zoomSnap: 0.25,
  minZoom: 12.5,
  maxZoom: 19,
};

const createGridBackground = color =>
  [0, 90]
    .map(
      angle =>
        `linear-gradient(${angle}deg, ${color} 1px, transparent 0) center / 28px 28px`,
    )
    .join();

/** The preview's `MapView`: Leaflet over a bundled basemap, with no network. */
const MapView = ({
  center: { lat, lon },
  radiusM,
  pins,
  onPinPress,
  onPress,
}) => {
  const colors = MAP_COLORS[useTheme().isDark ? 'dark' : 'light'];
  const containerRef = useRef(null);
  const fittedRadiusRef = useRef(null);
  const [map, setMap] = useState(null);
  const [width, setWidth] = useState(0);
  const [isOffBasemap, setIsOffBasemap] = useState(false);

  const pickPoint = useEffectEvent(({ latlng }) =>
    onPress?.({ lat: latlng.lat, lon: latlng.wrap().lng }),
  );

  useEffect(() => {
    const leafletMap = L.map(containerRef.current, MAP_OPTIONS);
    leafletMap.on('click', event => pickPoint(event));
    leafletMap.on('moveend', () =>
      setIsOffBasemap(!getBasemapBounds().contains(leafletMap.getCenter())),
    );
    setMap(leafletMap);
    return () => leafletMap.remove();
  }, []);

  // An unfocused screen has a width of 0, for which Leaflet cannot fit bounds.
  useEffect(() => {
    if (!map || width === 0) {
      return;
    }
    map.invalidateSize();
    if (fittedRadiusRef.current === radiusM) {
      map.panTo([lat, lon]);
    } else {
      fittedRadiusRef.current = radiusM;
      const bounds = L.latLng(lat, lon).toBounds(2 * radiusM);
      map.setView([lat, lon], map.getBoundsZoom(bounds));
    }
  }, [lat, lon, map, radiusM, width]);

  useEffect(() => {
    const layer = map && createBasemapLayer(colors).addTo(map);
    return () => layer?.remove();
  }, [colors, map]);

  const containerStyle = {
    height: '100%',
    background: createGridBackground(colors.buildings),
  };
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
    >
      <div ref={containerRef} style={containerStyle} />
      {isOffBasemap && <NoBasemapNotice />}
      {map &&
        pins.map(pin => (
          <MapMarker key={pin.id} map={map} pin={pin} onPress={onPinPress} />
        ))}
    </View>
  );
};

export default memo(MapView);
