import { memo } from 'react';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import createThemedStyles from '../../hooks/createThemedStyles';

/**
 * Replaces actions-sheet's `ScrollView`. The sheet's drag and the scroll run
 * together through `simultaneousHandlers`, which gesture-handler 3 reads only
 * on its legacy components.
 */
const SheetScrollView = ({ children }) => (
  <LegacyScrollView
    {...useScrollHandlers()}
    bounces={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useStyles().content}
  >
    {children}
  </LegacyScrollView>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
}));

export default memo(SheetScrollView);
