import { memo } from 'react';
import { View } from 'react-native';
import Chip from '../../components/controls/Chip';
import { FOCUS_DURATIONS_MINUTES } from '../../domain/focus';
import { formatCount } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';

function formatDuration(minutes) {
  if (minutes === null) {
    return 'Until I stop';
  }
  return minutes < 60 ? `${minutes} min` : formatCount(minutes / 60, 'hour');
}

const DurationChips = ({ durationMinutes, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Focus timer" style={styles.chips}>
      {FOCUS_DURATIONS_MINUTES.map(minutes => (
        <Chip
          key={minutes}
          role="radio"
          label={formatDuration(minutes)}
          isCompact
          isSelected={minutes === durationMinutes}
          testID={`focus-duration-${minutes ?? 'none'}`}
          onPress={() => onChange(minutes)}
          style={styles.chip}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -spacing.xs,
  },
  chip: { flexGrow: 1 },
}));

export default memo(DurationChips);
