import {
  getPermissionNames,
  PERMISSION_DETAILS,
} from '../browser/permissionDetails';
import usePhone from '../browser/usePhone';
import Switch from '../components/Switch';
import SystemPage from './SystemPage';

export default function PermissionsPage() {
  const { simulator, permissions, platform } = usePhone();
  const { setPermission } = simulator.systemSettings;
  return (
    <SystemPage title="App permissions">
      {getPermissionNames(platform).map(name => (
        <Switch
          key={name}
          label={PERMISSION_DETAILS[name].label}
          isOn={permissions[name] === 'granted'}
          onChange={isOn => setPermission(name, isOn ? 'granted' : 'denied')}
        />
      ))}
    </SystemPage>
  );
}
