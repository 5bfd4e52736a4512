import { memo } from 'react';
import AppText from './AppText';

/** The small uppercase heading of a card or of a section of a screen. */
const SectionTitle = ({ title, style }) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="overline"
    color="muted"
    style={style}
  >
    {title}
  </AppText>
);

export default memo(SectionTitle);
