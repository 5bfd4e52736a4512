import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';

const COMPACT_SCREEN_HEIGHT = 700;

/**
 * `iconBackground` is a colour of the theme. So that `children` and `footnote`
 * stay in view, a compact screen omits the icon, and `message` too if
 * there is a `footnote`.
 */
const OnboardingPanel = ({
  icon,
  iconBackground = 'primary',
  title,
  message,
  footnote,
  children,
}) => {
  const isCompact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const backgroundColor = useTheme().colors[iconBackground];
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {!isCompact && (
        <Icon
          icon={icon}
          color="onPrimary"
          size={32}
          style={[styles.icon, { backgroundColor }]}
        />
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {!(isCompact && footnote) && (
          <AppText variant="label" color="secondary" style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      {children}
      {footnote && (
        <AppText variant="caption" color="muted">
          {footnote}
        </AppText>
      )}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  icon: { alignSelf: 'flex-start', padding: spacing.lg, borderRadius: 20 },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
  message: { fontWeight: '400' },
}));

export default memo(OnboardingPanel);
