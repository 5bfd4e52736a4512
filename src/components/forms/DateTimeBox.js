import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';

const MODES = {
  date: { icon: Calendar, pattern: 'EEE d MMM yyyy' },
  time: { icon: Clock, pattern: 'HH:mm' },
};

/** The outline of a `DateTimeField`. `children` replace the formatted value. */
const DateTimeBox = ({ mode, value, label, onPress, style, children }) => {
  const styles = useStyles();
  const { icon, pattern } = MODES[mode];
  const text = format(value, pattern);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress, 'aria-label': `${label}, ${text}` })}
      style={[styles.box, style]}
    >
      <Icon icon={icon} size={18} />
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
