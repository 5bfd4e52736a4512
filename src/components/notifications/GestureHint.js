import { memo } from 'react';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';

const GestureHint = () => (
  <AppText variant="caption" color="muted" style={useStyles().hint}>
    Swipe left to delete, or right to mark read or unread. Press and hold for
    more.
  </AppText>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  hint: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    textAlign: 'center',
  },
}));

export default memo(GestureHint);
