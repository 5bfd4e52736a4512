import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import { TONES } from '../../theme';
import Button from '../controls/Button';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';

/** `tone` is a key of `TONES`. Each of `actions` holds the props of a `Button`. */
const EmptyState = ({
  icon,
  tone = 'info',
  title,
  message,
  actions = [],
  testID,
}) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View testID={testID} style={styles.container}>
      <Icon
        icon={icon}
        color={foreground}
        size={32}
        style={[styles.icon, { backgroundColor: colors[background] }]}
      />
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.text}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" style={[styles.text, styles.message]}>
          {message}
        </AppText>
      ) : null}
      {actions.map(action => (
        <Button key={action.label} {...action} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  icon: {
    marginBottom: spacing.sm,
    padding: 20,
    borderRadius: radius.pill,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  message: { marginBottom: spacing.md },
}));

export default memo(EmptyState);
