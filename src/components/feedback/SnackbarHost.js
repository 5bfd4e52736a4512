import { memo, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { undoLastAction } from '../../application/undoLastAction';
import { SECOND_MS } from '../../domain/durations';
import createThemedStyles from '../../hooks/createThemedStyles';
import { snackbarDismissed } from '../../store/snackbarSlice';
import FadeInView from '../layout/FadeInView';
import Snackbar from './Snackbar';
import { SnackbarOffsetContext } from './SnackbarAnchor';

const MESSAGE_TIMEOUT_MS = 4 * SECOND_MS;
const UNDO_TIMEOUT_MS = 8 * SECOND_MS;

/** Shows the store's snackbar over `children`, above every `SnackbarAnchor`. */
const SnackbarHost = ({ children }) => {
  const dispatch = useDispatch();
  const snackbar = useSelector(state => state.snackbar);
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [offset, setOffset] = useState(0);

  useEffect(() => {
    if (snackbar === null) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => dispatch(snackbarDismissed()),
      snackbar.undoAction ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, snackbar]);

  return (
    <SnackbarOffsetContext value={setOffset}>
      {children}
      <KeyboardAvoidingView
        aria-live="polite"
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        {snackbar && (
          <FadeInView
            distance={12}
            style={{ marginBottom: insets.bottom + offset }}
          >
            <Snackbar
              message={snackbar.message}
              onUndo={snackbar.undoAction && (() => dispatch(undoLastAction()))}
            />
          </FadeInView>
        )}
      </KeyboardAvoidingView>
    </SnackbarOffsetContext>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  layer: {
    justifyContent: 'flex-end',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    pointerEvents: 'box-none',
  },
}));

export default memo(SnackbarHost);
