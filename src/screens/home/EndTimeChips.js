import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { setFocusDuration } from '../../application/focus';
import FadeInView from '../../components/layout/FadeInView';
import EndTimeChip from './EndTimeChip';
import EndTimeSheet from './EndTimeSheet';

/** `endText` is the formatted `focus.endsAt`. */
const EndTimeChips = ({ focus, endText, palette }) => {
  const dispatch = useDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasEndTime = focus.endsAt !== null && focus.durationMinutes === null;

  const renderPreset = (durationMinutes, label) => (
    <EndTimeChip
      label={label}
      isSelected={!hasEndTime && durationMinutes === focus.durationMinutes}
      palette={palette}
      testID={`focus-duration-${durationMinutes ?? 'none'}`}
      onPress={() => dispatch(setFocusDuration(durationMinutes))}
    />
  );

  return (
    <FadeInView role="radiogroup" aria-label="End time" style={styles.chips}>
      {renderPreset(25, '25 min')}
      {renderPreset(60, '1 hour')}
      <EndTimeChip
        label={hasEndTime ? endText : 'Until…'}
        aria-label={hasEndTime ? `Until ${endText}` : undefined}
        isSelected={hasEndTime}
        palette={palette}
        testID="focus-until"
        onPress={() => setIsSheetOpen(true)}
      />
      {renderPreset(null, 'No end')}
      {isSheetOpen && (
        <EndTimeSheet focus={focus} onClose={() => setIsSheetOpen(false)} />
      )}
    </FadeInView>
  );
};

const styles = StyleSheet.create({
  // The touch targets are 7 dp taller than the chips on each side.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -7,
  },
});

export default memo(EndTimeChips);
