import { memo, useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useBackButton from '../../hooks/useBackButton';
import FadeInView from '../layout/FadeInView';
import Portal from './Portal';

/** A modal panel over the whole app. Back and the scrim call `onClose`. */
const Overlay = ({ label, onClose, style, testID, children }) => {
  const styles = useStyles();
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal onClose={onClose}>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        behavior="padding"
        testID={testID}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <FadeInView style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={onClose}
            style={styles.scrim}
          />
        </FadeInView>
        <FadeInView distance={24} style={[styles.panel, style]}>
          {children}
        </FadeInView>
      </KeyboardAvoidingView>
    </Portal>
  );
};

const useStyles = createThemedStyles(({ colors, radius, shadow }) => ({
  overlay: { overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    maxHeight: '85%',
    marginTop: 'auto',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
}));

export default memo(Overlay);
