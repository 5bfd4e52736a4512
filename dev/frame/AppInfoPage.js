import {
  getPermissionNames,
  PERMISSION_DETAILS,
} from '../browser/permissionDetails';
import usePhone from '../browser/usePhone';
import Switch from '../components/Switch';
import SystemPage from './SystemPage';

export default function AppInfoPage() {
  const { simulator, permissions, platform, faults } = usePhone();
  const { setPermission } = simulator.systemSettings;
  return (
    <SystemPage title="App info">
      {getPermissionNames(platform).map(name => (
        <Switch
          key={name}
          label={PERMISSION_DETAILS[name].label}
          isOn={permissions[name] === 'granted'}
          onChange={isOn => setPermission(name, isOn ? 'granted' : 'denied')}
        />
      ))}
      {platform === 'android' && (
        <Switch
          label="Allow background battery use"
          isOn={!faults.rebind}
          onChange={isOn => simulator.setFault('rebind', !isOn)}
        />
      )}
    </SystemPage>
  );
}
