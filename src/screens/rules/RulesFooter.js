import { memo } from 'react';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';

const RulesFooter = () => (
  <AppText variant="caption" color="muted" style={useStyles().footer}>
    Collect and Allow apply with focus on or off.
  </AppText>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { marginBottom: spacing.lg, textAlign: 'center' },
}));

export default memo(RulesFooter);
