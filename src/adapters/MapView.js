import { getBoundsOfDistance } from 'geolib';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import MapPin from '../components/places/MapPin';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function getRegion(latitude, longitude, radiusM) {
  const [min, max] = getBoundsOfDistance({ latitude, longitude }, radiusM);
  return {
    latitude,
    longitude,
    latitudeDelta: max.latitude - min.latitude,
    longitudeDelta: (max.longitude - min.longitude + 360) % 360,
  };
}

/** On Android, mount this only if `appInfo.hasMaps`: it crashes with no API key. */
const MapView = ({ center, radiusM, pins, onPinPress, onPress }) => {
  const { lat, lon } = center;
  const mapRef = useRef(null);
  const fittedRadiusRef = useRef(radiusM);
  const [initialRegion] = useState(() => getRegion(lat, lon, radiusM));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    if (fittedRadiusRef.current === radiusM) {
      mapRef.current.animateCamera({
        center: { latitude: lat, longitude: lon },
      });
    } else {
      fittedRadiusRef.current = radiusM;
      mapRef.current.animateToRegion(getRegion(lat, lon, radiusM));
    }
  }, [isReady, lat, lon, radiusM]);

  const pickPoint = ({ nativeEvent: { action, coordinate } }) => {
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
    }
  };

  return (
    <NativeMap
      ref={mapRef}
      initialRegion={initialRegion}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPoiClick={pickPoint}
      onPress={pickPoint}
      style={StyleSheet.absoluteFill}
    >
      {pins.map(pin => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.label}
          anchor={CENTER_ANCHOR}
          coordinate={{ latitude: pin.lat, longitude: pin.lon }}
          zIndex={pin.isSelected ? 2 : Number(Boolean(pin.label))}
          onPress={pin.label ? () => onPinPress(pin.id) : undefined}
        >
          <MapPin icon={pin.icon} isSelected={pin.isSelected} />
        </Marker>
      ))}
    </NativeMap>
  );
};

export default memo(MapView);
