import { lightTheme } from '../theme';

// The drawable that scripts/generateIcons.mjs writes for the status bar.
export const STATUS_BAR_ICON = 'ic_stat_afterbell';
export const ACCENT_COLOR = lightTheme.colors.primary;
