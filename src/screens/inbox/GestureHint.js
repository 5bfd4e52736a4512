import { useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import IconButton from '../../components/controls/IconButton';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import { gestureHintSeen } from '../../store/settingsSlice';

/** Explains the swipes, until the user dismisses it or first leaves the screen. */
const GestureHint = () => {
  const store = useStore();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!store.getState().settings.hasSeenGestureHint) {
        setIsVisible(true);
        store.dispatch(gestureHintSeen());
      }
      return () => setIsVisible(false);
    }, [store]),
  );

  return (
    isVisible && (
      <View testID="gesture-hint" style={styles.hint}>
        <AppText variant="caption" color="muted" style={styles.text}>
          Swipe right to mark read, left to delete
        </AppText>
        <IconButton
          icon={X}
          size={16}
          label="Dismiss hint"
          onPress={() => setIsVisible(false)}
          style={styles.button}
        />
      </View>
    )
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  hint: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.md },
  text: { flex: 1, paddingVertical: spacing.sm },
  button: { minHeight: 44 },
}));

export default memo(GestureHint);
