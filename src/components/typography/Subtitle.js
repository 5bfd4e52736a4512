import { memo } from 'react';
import AppText from './AppText';

/** The muted line below a title; nothing without `text`. */
const Subtitle = ({ text }) =>
  text ? (
    <AppText variant="caption" color="muted">
      {text}
    </AppText>
  ) : null;

export default memo(Subtitle);
