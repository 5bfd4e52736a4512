import usePhone from '../browser/usePhone';
import Switch from '../components/Switch';
import SystemPage from './SystemPage';

export default function AccessPage() {
  const { simulator, isAccessGranted } = usePhone();
  return (
    <SystemPage title="Notification access">
      <Switch
        label="Allow notification access"
        isOn={isAccessGranted}
        onChange={simulator.systemSettings.setAccessGranted}
      />
      <p className="hint">
        {isAccessGranted
          ? 'Afterbell can now read and dismiss notifications. Press Back to return to the app.'
          : 'With this access, Afterbell can read and dismiss the notifications of every app on this phone.'}
      </p>
    </SystemPage>
  );
}
