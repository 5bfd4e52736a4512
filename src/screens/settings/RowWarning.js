import { memo } from 'react';
import Banner from '../../components/feedback/Banner';
import createThemedStyles from '../../hooks/createThemedStyles';

/** A `Banner` below the row that it concerns. */
const RowWarning = bannerProps => (
  <Banner tone="warning" style={useStyles().banner} {...bannerProps} />
);

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  banner: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
  },
}));

export default memo(RowWarning);
