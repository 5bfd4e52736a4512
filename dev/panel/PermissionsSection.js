import {
  getPermissionNames,
  PERMISSION_DETAILS,
} from '../browser/permissionDetails';
import usePhone from '../browser/usePhone';
import Section from '../components/Section';
import Select from '../components/Select';
import Switch from '../components/Switch';
import { PERMISSION_STATUSES } from '../simulator/settingsControls';

const STATUS_OPTIONS = PERMISSION_STATUSES.map(value => ({ value }));

export default function PermissionsSection() {
  const { simulator, platform, isAccessGranted, permissions } = usePhone();
  return (
    <Section title="System permissions">
      {platform === 'android' && (
        <Switch
          label="Access to notifications"
          isOn={isAccessGranted}
          onChange={simulator.setAccessGranted}
        />
      )}
      {getPermissionNames(platform).map(name => (
        <Select
          key={name}
          label={PERMISSION_DETAILS[name].label}
          options={STATUS_OPTIONS}
          value={permissions[name]}
          onChange={status => simulator.setPermission(name, status)}
        />
      ))}
    </Section>
  );
}
