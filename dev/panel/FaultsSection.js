import usePhone from '../browser/usePhone';
import Section from '../components/Section';
import Switch from '../components/Switch';

const SHARED_FAULTS = {
  storageWrite: 'Storage writes fail',
  storageStall: 'Storage writes stall',
  storageRead: 'Storage reads fail at restart',
  location: 'No position fix',
  slowLocation: 'Position fix takes 6 s',
  restroomSource: 'Restroom data fails to load',
};

const FAULT_LABELS = {
  android: {
    listenerDisconnected: 'Listener disconnected',
    rebind: 'Reconnecting is refused',
    alarm: 'Alarms are late',
    cancel: 'Status bar removal fails',
    ...SHARED_FAULTS,
  },
  ios: SHARED_FAULTS,
};

export default function FaultsSection() {
  const { simulator, platform, faults } = usePhone();
  return (
    <Section title="Faults">
      {Object.entries(FAULT_LABELS[platform]).map(([name, label]) => (
        <Switch
          key={name}
          label={label}
          isOn={faults[name]}
          onChange={isEnabled => simulator.setFault(name, isEnabled)}
        />
      ))}
    </Section>
  );
}
