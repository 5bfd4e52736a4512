import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { formatClockTime } from '../../src/domain/formatTime';
import usePhone from '../browser/usePhone';
import { isAirplaneMode } from '../simulator/airplaneMode';
import StatusIcons from './StatusIcons';

export default function StatusBar({ panelToggle }) {
  const { platform, time, is24Hour, faults } = usePhone();
  const NetworkIcon = isAirplaneMode(faults) ? Plane : Wifi;
  return (
    <div className="status-bar simulator-ui">
      <time>{formatClockTime(time, is24Hour)}</time>
      {platform === 'android' && <StatusIcons />}
      <span className="status-system">
        <NetworkIcon size={15} />
        <BatteryFull size={18} />
        {panelToggle}
      </span>
    </div>
  );
}
