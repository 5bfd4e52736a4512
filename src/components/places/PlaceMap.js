import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useServices from '../../hooks/useServices';
import AppText from '../typography/AppText';

// Leaves room for the content below the map on a small phone.
const MAX_WINDOW_SHARE = 0.32;

/** Frames the `MapView` service, and credits the place data. */
const PlaceMap = ({ label, height, ...mapProps }) => {
  const { MapView } = useServices();
  const styles = useStyles();
  const maxHeight = Math.round(MAX_WINDOW_SHARE * useWindowDimensions().height);
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.frame, { height, maxHeight }]}
    >
      <MapView {...mapProps} />
      <View style={styles.credit}>
        <AppText color="muted" style={styles.creditText}>
          © OpenStreetMap contributors
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  // The bottom corners hold the map provider's own logo and legal link.
  credit: {
    position: 'absolute',
    top: 0,
    end: 0,
    paddingHorizontal: spacing.sm,
    borderBottomStartRadius: radius.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 10, lineHeight: 17 },
}));

export default memo(PlaceMap);
