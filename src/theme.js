const sharedColors = {
  primary: '#2563eb',
  onPrimary: '#ffffff',
  danger: '#dc2626',
  // Each action has a colour for bars and dots, a fill with its text colour,
  // and, for the focus card, a track for controls on that fill.
  collected: '#3b82f6',
  collectedFill: '#1d4ed8',
  collectedTrack: '#1e3a8a',
  onCollected: '#ffffff',
  onCollectedMuted: '#dbeafe',
  hidden: '#f59e0b',
  hiddenFill: '#fbbf24',
  hiddenTrack: '#f59e0b',
  onHidden: '#271703',
  onHiddenMuted: '#452a06',
  allowed: '#10b981',
  allowedFill: '#047857',
  onAllowed: '#ffffff',
  highlight: '#fde68a',
  onBright: '#0f172a',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

/** Backgrounds for initials. Each has a contrast of 4.5 with `onPrimary`. */
export const AVATAR_COLORS = [
  '#7c3aed',
  '#0f766e',
  '#be185d',
  '#b45309',
  '#0369a1',
  '#4f46e5',
  '#4d7c0f',
  '#a21caf',
];

/** Pairs of colour names for pills, banners and selected segments. */
export const TONES = {
  neutral: { foreground: 'secondary', background: 'border' },
  info: { foreground: 'link', background: 'tint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  collected: { foreground: 'onPrimary', background: 'primary' },
  allowed: { foreground: 'onAllowed', background: 'allowedFill' },
  default: { foreground: 'text', background: 'border' },
};

/** The timing configuration of every animation. */
export const TRANSITION = { duration: 180 };

const scales = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radius: { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 },
  opacity: { pressed: 0.6, disabled: 0.4 },
  shadow: '0 6px 20px rgba(2, 6, 23, 0.3)',
  touchTarget: 48,
  typography: {
    display: { fontSize: 36, lineHeight: 42, fontWeight: '700' },
    title: {
      fontSize: 26,
      lineHeight: 32,
      fontWeight: '700',
      letterSpacing: -0.4,
    },
    heading: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
    subheading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
    strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
    label: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
    body: { fontSize: 14, lineHeight: 20 },
    caption: { fontSize: 13, lineHeight: 18 },
    captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
    small: { fontSize: 12, lineHeight: 16 },
    badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
    overline: {
      fontSize: 12,
      lineHeight: 16,
      fontWeight: '700',
      letterSpacing: 0.6,
      textTransform: 'uppercase',
    },
  },
};

export const darkTheme = {
  ...scales,
  isDark: true,
  colors: {
    ...sharedColors,
    background: '#0f172a',
    card: '#1e293b',
    border: '#334155',
    text: '#f8fafc',
    secondary: '#cbd5e1',
    muted: '#94a3b8',
    link: '#93c5fd',
    tint: '#1e3a8a',
    error: '#f87171',
    errorTint: '#450a0a',
    success: '#6ee7b7',
    successTint: '#064e3b',
    warning: '#fcd34d',
    warningTint: '#452a06',
    inactive: '#64748b',
    inverse: '#e2e8f0',
    onInverse: '#0f172a',
    inverseLink: '#1d4ed8',
  },
};

export const lightTheme = {
  ...scales,
  isDark: false,
  colors: {
    ...sharedColors,
    background: '#f1f5f9',
    card: '#ffffff',
    border: '#dbe3ed',
    text: '#0f172a',
    secondary: '#334155',
    muted: '#566579',
    link: '#1d4ed8',
    tint: '#dbeafe',
    error: '#b91c1c',
    errorTint: '#fee2e2',
    success: '#065f46',
    successTint: '#d1fae5',
    warning: '#854d0e',
    warningTint: '#fef3c7',
    inactive: '#8493a8',
    inverse: '#1e293b',
    onInverse: '#f8fafc',
    inverseLink: '#93c5fd',
  },
};
