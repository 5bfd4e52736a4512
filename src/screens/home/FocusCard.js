import { memo } from 'react';
import Animated from 'react-native-reanimated';
import AppText from '../../components/typography/AppText';
import { formatBackfillNotice } from '../../domain/focus/homeText';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import EndTimeChips from './EndTimeChips';
import { getFocusPalette } from './focusModes';
import FocusStatus from './FocusStatus';
import FocusToggle from './FocusToggle';
import useAnimatedColors from './useAnimatedColors';
import useFocus from './useFocus';

const FocusCard = () => {
  const styles = useStyles();
  const { focus, activeMode, description, percentLeft, endText, selectMode } =
    useFocus();
  const palette = getFocusPalette(activeMode, useTheme().isDark);
  const colorStyle = useAnimatedColors(palette.background, palette.border);
  return (
    <Animated.View testID="focus-card" style={[styles.card, colorStyle]}>
      <FocusStatus
        {...description}
        mode={activeMode}
        palette={palette}
        percentLeft={percentLeft}
        hasError={activeMode !== focus.mode}
      />
      <FocusToggle mode={focus.mode} palette={palette} onChange={selectMode} />
      {focus.mode !== 'off' && (
        <EndTimeChips focus={focus} endText={endText} palette={palette} />
      )}
      {activeMode === 'hide_all' && focus.backfillCount > 0 && (
        <AppText
          role="status"
          aria-live="polite"
          testID="focus-backfill"
          variant="caption"
          color={palette.mutedText}
          style={styles.notice}
        >
          {formatBackfillNotice(focus.backfillCount)}
        </AppText>
      )}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
  notice: { marginBottom: -spacing.xs, textAlign: 'center' },
}));

export default memo(FocusCard);
