import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import Subtitle from '../typography/Subtitle';
import Overlay from './Overlay';

/**
 * A bottom sheet, open for as long as it is mounted. `leading` is an element
 * before the title.
 */
const Sheet = ({ title, subtitle, leading, onClose, testID, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      testID={testID}
      style={[styles.panel, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}
          >
            {title}
          </AppText>
          <Subtitle text={subtitle} />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  titles: { flexShrink: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
}));

export default memo(Sheet);
