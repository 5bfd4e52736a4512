import L from 'leaflet';
import { memo, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import Touchable from '../../src/components/controls/Touchable';
import MapPin, { PIN_SIZE } from '../../src/components/places/MapPin';

const MapMarker = ({ map, pin, onPress }) => {
  const { id, lat, lon, label, icon, isSelected } = pin;
  const [element] = useState(() => document.createElement('div'));
  const zIndex = isSelected ? 2 : Number(Boolean(label));

  useEffect(() => {
    const marker = L.marker([lat, lon], {
      icon: L.divIcon({ html: element, className: '', iconSize: PIN_SIZE }),
      interactive: Boolean(label),
      keyboard: false,
      zIndexOffset: 1000 * zIndex,
    }).addTo(map);
    return () => marker.remove();
  }, [element, label, lat, lon, map, zIndex]);

  const content = <MapPin icon={icon} isSelected={isSelected} />;
  return createPortal(
    label ? (
      <Touchable aria-label={label} onPress={() => onPress(id)}>
        {content}
      </Touchable>
    ) : (
      content
    ),
    element,
  );
};

export default memo(MapMarker);
