import { memo, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useBackButton from '../../hooks/useBackButton';
import Portal from './Portal';

/** The modal layer of a sheet or a dialog. Android's Back calls `onBack`. */
const Overlay = ({ label, onClose, onBack = onClose, ...viewProps }) => {
  useBackButton(onBack);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onBack}
        style={[StyleSheet.absoluteFill, styles.overlay]}
        {...viewProps}
      />
    </Portal>
  );
};

const styles = StyleSheet.create({ overlay: { overflow: 'hidden' } });

export default memo(Overlay);
