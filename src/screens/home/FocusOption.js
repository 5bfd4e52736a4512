import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { FOCUS_MODE_LABELS } from '../../domain/focus/focusText';
import { FOCUS_MODE_OPTIONS } from './focusModes';
import useCardLayout from './useCardLayout';

// Above this scale, "Collect" is wider than a third of the toggle.
const MAX_FONT_SCALE = 1.6;

const FocusOption = ({ mode, isSelected, color, onSelect }) => {
  const option = FOCUS_MODE_OPTIONS[mode];
  const { isCompact } = useCardLayout();
  const caption = (isCompact && option.shortCaption) || option.caption;
  const label = FOCUS_MODE_LABELS[mode];
  const textProps = {
    color,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: styles.text,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${caption}`}
      testID={`focus-${mode}`}
      onPress={() => onSelect(mode)}
      style={styles.option}
    >
      <Icon icon={option.icon} color={color} size={22} style={styles.icon} />
      <AppText variant="strong" {...textProps}>
        {label}
      </AppText>
      <AppText variant="small" {...textProps}>
        {caption}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  icon: { marginBottom: 1 },
  text: { textAlign: 'center' },
});

export default memo(FocusOption);
