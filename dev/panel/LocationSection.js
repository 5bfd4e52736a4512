import usePhone from '../browser/usePhone';
import Section from '../components/Section';
import Select from '../components/Select';
import Switch from '../components/Switch';
import { LOCATION_PRESETS } from '../data/locations';
import { isAirplaneMode, setAirplaneMode } from '../simulator/airplaneMode';

const formatLocation = ({ lat, lon }) => `${lat}, ${lon}`;

export default function LocationSection() {
  const { simulator, platform, location, hasMapsKey, faults } = usePhone();
  const coordinates = formatLocation(location);
  const selectedName =
    Object.keys(LOCATION_PRESETS).find(
      name => formatLocation(LOCATION_PRESETS[name]) === coordinates,
    ) ?? 'Custom';
  const locations = { ...LOCATION_PRESETS, [selectedName]: location };

  // The key is a build setting, which a running app does not observe.
  async function restartWithMapsKey(isPresent) {
    await simulator.setMapsKey(isPresent);
    window.location.reload();
  }

  return (
    <Section title="Position" detail={coordinates}>
      <Select
        label="Phone is at"
        options={Object.keys(locations).map(value => ({ value }))}
        value={selectedName}
        onChange={name => simulator.setLocation(locations[name])}
      />
      <Switch
        label="Airplane mode"
        isOn={isAirplaneMode(faults)}
        onChange={isEnabled => setAirplaneMode(simulator, isEnabled)}
      />
      {platform === 'android' && (
        <Switch
          label="Build has a maps key"
          isOn={hasMapsKey}
          onChange={restartWithMapsKey}
        />
      )}
    </Section>
  );
}
