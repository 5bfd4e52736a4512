import { memo } from 'react';
import AppText from './AppText';

/** The small uppercase heading of a card or of a section of a screen. */
const SectionTitle = ({ title, color = 'muted', style }) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="overline"
    color={color}
    style={style}
  >
    {title}
  </AppText>
);

export default memo(SectionTitle);
