import { memo } from 'react';
import { useSelector } from 'react-redux';
import { undoDeletions, undoNotice } from '../../application/undo';
import createThemedStyles from '../../hooks/createThemedStyles';
import {
  deletionsDismissed,
  formatDeletions,
  noticeDismissed,
} from '../../store/snackbarSlice';
import FadeInView from '../layout/FadeInView';
import SnackbarLine from './SnackbarLine';

/** Shows the notice above the pending deletions, whose Undo never moves. */
const Snackbar = ({ bottomOffset }) => {
  const { notice, deletions } = useSelector(state => state.snackbar);
  const styles = useStyles();
  if (notice === null && deletions.length === 0) {
    return null;
  }
  return (
    <FadeInView
      testID="snackbar"
      distance={12}
      style={[styles.snackbar, { marginBottom: bottomOffset }]}
    >
      {notice && (
        <SnackbarLine
          message={notice.message}
          timeoutKey={notice}
          dismiss={noticeDismissed}
          undo={notice.undoAction && undoNotice}
        />
      )}
      {deletions.length > 0 && (
        <SnackbarLine
          message={formatDeletions(deletions)}
          timeoutKey={deletions}
          dismiss={deletionsDismissed}
          undo={undoDeletions}
        />
      )}
    </FadeInView>
  );
};

const useStyles = createThemedStyles(({ colors, radius, shadow, spacing }) => ({
  snackbar: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
    boxShadow: shadow,
  },
}));

export default memo(Snackbar);
