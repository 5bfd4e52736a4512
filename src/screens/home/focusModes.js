import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';

export const FOCUS_MODE_OPTIONS = {
  off: { icon: Bell, caption: 'As usual' },
  collect_all: {
    icon: Inbox,
    caption: 'Saved for later',
    shortCaption: 'For later',
  },
  hide_all: { icon: EyeOff, caption: 'Not saved' },
};

/** The focus card's theme colour names, by mode. */
const FOCUS_PALETTES = {
  off: {
    background: 'card',
    border: 'border',
    track: 'background',
    thumb: 'card',
    thumbBorder: 'border',
    text: 'text',
    mutedText: 'secondary',
    thumbText: 'text',
  },
  collect_all: {
    background: 'collectedFill',
    border: 'collectedFill',
    track: 'collectedTrack',
    thumb: 'onCollected',
    thumbBorder: 'onCollected',
    text: 'onCollected',
    mutedText: 'onCollectedMuted',
    thumbText: 'collectedFill',
  },
  hide_all: {
    background: 'hiddenFill',
    border: 'hiddenFill',
    track: 'hiddenTrack',
    thumb: 'onHidden',
    thumbBorder: 'onHidden',
    text: 'onHidden',
    mutedText: 'onHiddenMuted',
    thumbText: 'hiddenFill',
  },
};

/** In the dark theme, `card` is too close to `background` to mark a selection. */
const DARK_OFF_PALETTE = { ...FOCUS_PALETTES.off, thumb: 'border' };

export const getFocusPalette = (mode, isDark) =>
  mode === 'off' && isDark ? DARK_OFF_PALETTE : FOCUS_PALETTES[mode];
