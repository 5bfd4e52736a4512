import Navigation from 'lucide-react-native/icons/navigation';
import { memo, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import Button from '../../components/controls/Button';
import { formatRestroomName } from '../../domain/places/formatRestroom';
import createThemedStyles from '../../hooks/createThemedStyles';
import useBackButton from '../../hooks/useBackButton';
import useTheme from '../../hooks/useTheme';
import RestroomDetails from './RestroomDetails';

/** Opens when it mounts, and calls `onClose` once it has slid away. */
const RestroomSheet = ({ restroom, onOpenMaps, onClose }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const sheetRef = useRef(null);
  const hideSheet = () => sheetRef.current.hide();
  useBackButton(hideSheet);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.show();
  }, []);

  function openMaps() {
    onOpenMaps();
    hideSheet();
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={formatRestroomName(restroom)}
      onAccessibilityEscape={hideSheet}
      style={[StyleSheet.absoluteFill, styles.dialog]}
    >
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        closeOnPressBack={false}
        gestureEnabled
        disableElevation
        overlayColor={colors.scrim}
        defaultOverlayOpacity={1}
        backdropProps={{ role: 'button', 'aria-label': 'Close' }}
        containerStyle={styles.sheet}
        indicatorStyle={styles.handle}
        onClose={onClose}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <RestroomDetails restroom={restroom} />
          <Button icon={Navigation} label="Open in maps" onPress={openMaps} />
        </ScrollView>
      </ActionSheet>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  dialog: { overflow: 'hidden' },
  sheet: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.md },
}));

export default memo(RestroomSheet);
