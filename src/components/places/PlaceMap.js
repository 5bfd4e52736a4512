import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useServices from '../../hooks/useServices';
import AppText from '../typography/AppText';
import PinPlot from './PinPlot';

// Keeps the content below the map visible on a small phone.
const MAX_WINDOW_HEIGHT_RATIO = 0.32;

/** Renders the `MapView` service, or `PinPlot` without maps, with the attribution. */
const PlaceMap = ({ label, height, onTouchStart, ...mapProps }) => {
  const { MapView, appInfo } = useServices();
  const MapComponent = appInfo.hasMaps ? MapView : PinPlot;
  const styles = useStyles();
  const maxHeight = Math.round(
    MAX_WINDOW_HEIGHT_RATIO * useWindowDimensions().height,
  );
  return (
    <View
      role="group"
      aria-label={label}
      onTouchStart={onTouchStart}
      style={[styles.frame, { height, maxHeight }]}
    >
      <MapComponent {...mapProps} />
      <View style={styles.attribution}>
        <AppText color="muted" style={styles.attributionText}>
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
  attribution: {
    position: 'absolute',
    top: 0,
    end: 0,
    paddingHorizontal: spacing.sm,
    borderBottomStartRadius: radius.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  attributionText: { fontSize: 10, lineHeight: 17 },
}));

export default memo(PlaceMap);
