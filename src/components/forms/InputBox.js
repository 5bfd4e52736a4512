import { memo, useState } from 'react';
import { TextInput, View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import Icon from '../typography/Icon';

/** The outlined text input of `TextField` and `SearchField`. */
const InputBox = ({
  icon,
  accessory,
  isInvalid,
  style,
  onFocus,
  ...inputProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        style,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} size={18} style={styles.icon} />}
      <TextInput
        placeholderTextColor={colors.muted}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
};

const useStyles = createThemedStyles(
  ({ colors, radius, spacing, touchTarget, typography }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
    focused: { borderColor: colors.collected },
    invalid: { borderColor: colors.error },
    icon: { marginStart: spacing.md, marginEnd: -spacing.xs },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: touchTarget,
      padding: spacing.md,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.text,
      fontSize: typography.label.fontSize,
    },
    multiline: { minHeight: 2 * touchTarget, textAlignVertical: 'top' },
  }),
);

export default memo(InputBox);
