import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import TimerRing from './TimerRing';
import useCardLayout from './useCardLayout';

// The height of three lines, reserved in every mode so that the toggle does not move.
const TEXT_HEIGHT = 78;

const FocusStatus = ({
  mode,
  palette,
  overline,
  headline,
  detail,
  percentLeft,
  hasError,
}) => {
  const styles = useStyles();
  const { fontScale, isCompact, hasRing } = useCardLayout();
  const { text, mutedText } = palette;
  const variant = overline && !isCompact ? 'display' : 'title';
  return (
    <View style={[styles.row, { minHeight: TEXT_HEIGHT * fontScale }]}>
      <View accessible testID="focus-status" style={styles.text}>
        {overline && (
          <AppText variant="overline" color={mutedText} numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText variant={hasError ? 'subheading' : variant} color={text}>
          {headline}
        </AppText>
        {detail && (
          <AppText color={mutedText} numberOfLines={overline ? 1 : 2}>
            {detail}
          </AppText>
        )}
      </View>
      {hasRing && (
        <TimerRing
          mode={mode}
          palette={palette}
          percent={percentLeft}
          size={isCompact ? 56 : 74}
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
