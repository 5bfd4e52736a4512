import { memo } from 'react';
import AppIcon from '../../components/apps/AppIcon';
import RuleModeControl from '../../components/apps/RuleModeControl';
import Button from '../../components/controls/Button';
import Sheet from '../../components/overlays/Sheet';
import AppText from '../../components/typography/AppText';
import { formatCount } from '../../domain/formatCount';

const MODE_DESCRIPTIONS = {
  collect: 'Always goes to your inbox, with focus on or off.',
  allow: 'Always stays in your status bar, with focus on or off.',
  follow: 'Is collected or hidden only while focus is on.',
};

const AppRuleSheet = ({ app, spanText, onClose }) => (
  <Sheet
    title={app.appLabel}
    subtitle={`${formatCount(app.count, 'notification')} ${spanText}`}
    leading={<AppIcon {...app} size={44} />}
    onClose={onClose}
  >
    <RuleModeControl {...app} />
    <AppText aria-live="polite" color="secondary">
      {MODE_DESCRIPTIONS[app.mode]}
    </AppText>
    <Button variant="link" label="Done" onPress={onClose} />
  </Sheet>
);

export default memo(AppRuleSheet);
