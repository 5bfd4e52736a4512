import { memo, useEffect, useEffectEvent, useState } from 'react';
import ActionSheet from 'react-native-actions-sheet';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';

const OPEN_SPRING = {
  damping: 55,
  mass: 1,
  stiffness: 900,
  overshootClamping: true,
};

/** Slides in when it mounts, and calls `onClose` after it has slid out. */
const SheetPanel = ({ panelRef, onClose, children }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  // ActionSheet's drag gesture keeps the `onClose` prop of its first render.
  const [isClosed, setIsClosed] = useState(false);
  const handleClose = useEffectEvent(() => onClose());

  useEffect(() => {
    if (isClosed) {
      handleClose();
    } else {
      panelRef.current.show();
    }
  }, [isClosed, panelRef]);

  return (
    <ActionSheet
      ref={panelRef}
      isModal={false}
      // ActionSheet's Back listener can outlive it, so Overlay handles Back.
      closeOnPressBack={false}
      gestureEnabled
      disableElevation
      openAnimationConfig={OPEN_SPRING}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': 'Close' }}
      containerStyle={styles.panel}
      indicatorStyle={styles.handle}
      onClose={() => setIsClosed(true)}
    >
      {children}
    </ActionSheet>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  panel: {
    maxWidth: 640,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.inactive,
  },
}));

export default memo(SheetPanel);
