import { memo } from 'react';
import { View } from 'react-native';
import AppIcon from '../../components/apps/AppIcon';
import RuleModeControl from '../../components/apps/RuleModeControl';
import Button from '../../components/controls/Button';
import Sheet from '../../components/overlays/Sheet';
import AppText from '../../components/typography/AppText';
import { formatAppLabel } from '../../domain/apps';
import { formatCount } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';
import ActionLegend from './ActionLegend';

// Each fits one line at 320 dp, so that a choice does not move the control.
const MODE_DESCRIPTIONS = {
  collect: 'Goes to your inbox, even with focus off.',
  allow: 'Stays in your status bar, even in focus.',
  follow: 'Collected or hidden only during focus.',
};

const AppRuleSheet = ({ app, periodText, onClose }) => (
  <Sheet
    title={formatAppLabel(app)}
    subtitle={`${formatCount(app.count, 'notification')} ${periodText}`}
    leading={<AppIcon {...app} size={40} />}
    onClose={onClose}
  >
    <ActionLegend counts={app} testIDPrefix="report-sheet" />
    <View style={useStyles().control}>
      <RuleModeControl app={app} />
    </View>
    <AppText aria-live="polite" color="secondary">
      {MODE_DESCRIPTIONS[app.mode]}
    </AppText>
    <Button variant="link" label="Done" onPress={onClose} />
  </Sheet>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  control: { marginTop: spacing.sm },
}));

export default memo(AppRuleSheet);
