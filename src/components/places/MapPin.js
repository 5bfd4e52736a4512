import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Icon from '../typography/Icon';

/** The width and height of a pin, which is centred on its point. */
export const PIN_SIZE = 48;

/** Without `icon`, the pin is the dot that marks the origin of a search. */
const MapPin = ({ icon, isSelected }) => {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.target}>
      {icon ? (
        <Icon
          icon={icon}
          color="onPrimary"
          size={isSelected ? 20 : 15}
          style={[styles.disc, isSelected && styles.selectedDisc]}
        />
      ) : (
        <>
          <View style={styles.halo} />
          <View style={[styles.disc, styles.dot]} />
        </>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius }) => ({
  target: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    padding: 5,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  selectedDisc: { padding: 7 },
  dot: { backgroundColor: colors.allowed },
  halo: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.allowed,
    opacity: 0.3,
  },
}));

export default memo(MapPin);
