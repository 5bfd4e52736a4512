import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import createThemedStyles from '../../hooks/createThemedStyles';
import SnackbarAnchor from '../feedback/SnackbarAnchor';
import StorageNotices from '../feedback/StorageNotices';
import ScreenHeader from './ScreenHeader';

// The tab bar covers the bottom inset.
const TAB_EDGES = ['top', 'left', 'right'];

/**
 * A tab's screen with the large header or, with `hasBackButton`, a stack screen.
 * `actions`, `footer` and `floatingAction` are elements. The content has side
 * padding and a gap between its children, which `contentStyle` can override.
 */
const Screen = ({
  hasBackButton = false,
  isScrollable = false,
  scrollRef,
  footer,
  floatingAction,
  contentStyle,
  testID,
  children,
  ...headerProps
}) => {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      inert={!isFocused}
      style={styles.screen}
    >
      <SafeAreaView
        edges={hasBackButton ? undefined : TAB_EDGES}
        testID={testID}
        style={styles.fill}
      >
        <ScreenHeader hasBackButton={hasBackButton} {...headerProps} />
        {isFocused && <StorageNotices />}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              styles.scrollContent,
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, contentStyle]}>
            {children}
          </View>
        )}
        {footer && (
          <SnackbarAnchor style={styles.footer}>{footer}</SnackbarAnchor>
        )}
        {floatingAction && (
          <SnackbarAnchor style={styles.floatingAction}>
            {floatingAction}
          </SnackbarAnchor>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  floatingAction: {
    position: 'absolute',
    end: spacing.lg,
    bottom: 0,
    paddingBottom: spacing.lg,
  },
}));

export default memo(Screen);
