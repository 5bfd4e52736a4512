import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import { TONES } from '../../theme';
import Button from '../controls/Button';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';

const TONE_ICONS = { warning: TriangleAlert, error: CircleAlert };

/**
 * `tone` is a key of `TONES`. `titleAction` holds the props of a `Button` beside
 * the title, and each of `actions` those of one below the message.
 */
const Banner = ({
  tone = 'info',
  icon = TONE_ICONS[tone] ?? Info,
  title,
  message,
  titleAction,
  actions = [],
  style,
  testID,
}) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.body}>
        {title ? (
          <View style={styles.titleRow}>
            <AppText variant="strong" style={styles.title}>
              {title}
            </AppText>
            {titleAction && (
              <Button
                variant="link"
                color={foreground}
                style={styles.titleAction}
                {...titleAction}
              />
            )}
          </View>
        ) : null}
        <AppText color="secondary">{message}</AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                variant="link"
                color={foreground}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
  },
  body: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  title: { flex: 1 },
  titleAction: { marginVertical: -spacing.lg, marginEnd: -spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.md,
  },
}));

export default memo(Banner);
