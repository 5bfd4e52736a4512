import { memo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import createThemedStyles from '../../hooks/createThemedStyles';
import Snackbar from './Snackbar';
import { SnackbarOffsetContext } from './SnackbarAnchor';

/** Shows the store's snackbar over `children`, above every `SnackbarAnchor`. */
const SnackbarHost = ({ children }) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [offset, setOffset] = useState(0);
  return (
    <SnackbarOffsetContext value={setOffset}>
      {children}
      <KeyboardAvoidingView
        aria-live="polite"
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        <Snackbar bottomOffset={insets.bottom + offset} />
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
