import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import TimerRing from './TimerRing';

// The height of three lines, reserved in every mode so that the toggle does not move.
const TEXT_HEIGHT = 78;
// Window widths divided by the font scale.
const MIN_FULL_SIZE_WIDTH = 360;
const MIN_RING_WIDTH = 300;

const FocusStatus = ({
  mode,
  palette,
  overline,
  headline,
  detail,
  percentLeft,
}) => {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { text, mutedText } = palette;
  const isFullSize = width / fontScale >= MIN_FULL_SIZE_WIDTH;
  const timeVariant = isFullSize ? 'display' : 'title';
  return (
    <View style={[styles.row, { minHeight: TEXT_HEIGHT * fontScale }]}>
      <View accessible testID="focus-status" style={styles.text}>
        {overline && (
          <AppText variant="overline" color={mutedText} numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText variant={overline ? timeVariant : 'heading'} color={text}>
          {headline}
        </AppText>
        {detail && (
          <AppText color={mutedText} numberOfLines={overline ? 1 : 2}>
            {detail}
          </AppText>
        )}
      </View>
      {width / fontScale >= MIN_RING_WIDTH && (
        <TimerRing
          mode={mode}
          palette={palette}
          percent={percentLeft}
          size={isFullSize ? 74 : 56}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
}));

export default memo(FocusStatus);
