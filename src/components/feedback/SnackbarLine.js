import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SECOND_MS } from '../../domain/durations';
import createThemedStyles from '../../hooks/createThemedStyles';
import Button from '../controls/Button';
import AppText from '../typography/AppText';

const MESSAGE_TIMEOUT_MS = 4 * SECOND_MS;
const UNDO_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * One message of the snackbar. `dismiss` and the optional `undo` are action
 * creators. The timeout restarts when `timeoutKey` changes.
 */
const SnackbarLine = ({ message, timeoutKey, dismiss, undo }) => {
  const dispatch = useDispatch();
  const styles = useStyles();

  useEffect(() => {
    const timeoutId = setTimeout(
      () => dispatch(dismiss()),
      undo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dismiss, dispatch, timeoutKey, undo]);

  return (
    <View style={styles.line}>
      <AppText color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {undo && (
        <Button
          variant="link"
          color="inverseLink"
          label="Undo"
          accessibilityHint={message}
          onPress={() => dispatch(undo())}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing, touchTarget }) => ({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: touchTarget },
  message: { flex: 1, padding: spacing.md },
}));

export default memo(SnackbarLine);
