import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Touchable from '../components/controls/Touchable';
import SnackbarAnchor from '../components/feedback/SnackbarAnchor';
import AppText from '../components/typography/AppText';
import createThemedStyles from '../hooks/createThemedStyles';

const BAR_HEIGHT = 66;
// The width of "Restrooms" in bold at a font scale of 1, with its margins.
const MAX_LABEL_WIDTH = 64;
const MAX_FONT_SCALE = 1.5;

/** Returns the `screenOptions` that style a tab bar of `tabCount` tabs. */
export default function useTabOptions(tabCount) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / tabCount;
  const maxFontScale = Math.min(
    Math.max(tabWidth / MAX_LABEL_WIDTH, 1),
    MAX_FONT_SCALE,
  );
  return {
    headerShown: false,
    tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
    tabBarIconStyle: styles.icon,
    tabBarBadgeStyle: styles.badge,
    // Applies to the badge only, because `tabBarLabel` is a function.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarBackground: () => <SnackbarAnchor style={styles.anchor} />,
    tabBarButton: ({ style, ...buttonProps }) => (
      <Touchable
        {...buttonProps}
        href={undefined}
        android_ripple={null}
        style={[style, styles.button]}
      />
    ),
    tabBarLabel: ({ focused, children }) => (
      <AppText
        variant={focused ? 'badge' : 'small'}
        color={focused ? 'link' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
      >
        {children}
      </AppText>
    ),
  };
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: { borderTopWidth: 1, elevation: 0, backgroundColor: colors.card },
  anchor: { height: BAR_HEIGHT },
  button: { justifyContent: 'center', gap: spacing.xs, padding: 0 },
  icon: { width: 54, height: 30 },
  badge: {
    top: -spacing.xs,
    end: 0,
    paddingHorizontal: 5,
    backgroundColor: colors.primary,
    fontFamily: 'System',
    fontSize: 11,
    fontWeight: '700',
  },
}));
