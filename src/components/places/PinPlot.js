import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { projectPoint } from '../../domain/places/projectPoint';
import Touchable from '../controls/Touchable';
import DistanceRings from './DistanceRings';
import MapPin, { PIN_SIZE } from './MapPin';

/** Replaces `MapView` where there is no map provider: pins on distance rings, north up. */
const PinPlot = ({ center, radiusM, pins, onPinPress }) => {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const dpPerM = Math.min(width, height) / (2 * radiusM);

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.plot}
    >
      <View style={StyleSheet.absoluteFill}>
        <DistanceRings {...{ width, height, radiusM, dpPerM }} />
      </View>
      {pins.map(pin => {
        const { x, y } = projectPoint(pin, center, dpPerM);
        if (2 * Math.abs(x) >= width || 2 * Math.abs(y) >= height) {
          return null;
        }
        const offset = { transform: [{ translateX: x }, { translateY: y }] };
        const marker = <MapPin icon={pin.icon} isSelected={pin.isSelected} />;
        return pin.label ? (
          <Touchable
            key={pin.id}
            aria-label={pin.label}
            onPress={() => onPinPress(pin.id)}
            style={[styles.pin, offset]}
          >
            {marker}
          </Touchable>
        ) : (
          <View key={pin.id} style={[styles.pin, styles.staticPin, offset]}>
            {marker}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pin: { position: 'absolute', width: PIN_SIZE, height: PIN_SIZE },
  staticPin: { pointerEvents: 'none' },
});

export default memo(PinPlot);
