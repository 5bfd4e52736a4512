import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import { formatClockTime } from '../../domain/formatTime';
import createThemedStyles from '../../hooks/createThemedStyles';
import useIs24Hour from '../../hooks/useIs24Hour';
import Touchable from '../controls/Touchable';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';

const ICONS = { date: Calendar, time: Clock };

/** The outline of a `DateTimeField`. `children` replace the formatted value. */
const DateTimeBox = ({ mode, value, label, onPress, style, children }) => {
  const styles = useStyles();
  const is24Hour = useIs24Hour();
  const text =
    mode === 'date'
      ? format(value, 'EEE d MMM yyyy')
      : formatClockTime(value, is24Hour);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress, 'aria-label': `${label}, ${text}` })}
      style={[styles.box, style]}
    >
      <Icon icon={ICONS[mode]} size={18} />
      {children ?? <AppText style={styles.text}>{text}</AppText>}
    </Container>
  );
};

const useStyles = createThemedStyles(
  ({ colors, radius, spacing, touchTarget, typography }) => ({
    box: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: touchTarget + 2,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
    text: { fontSize: typography.label.fontSize },
  }),
);

export default memo(DateTimeBox);
