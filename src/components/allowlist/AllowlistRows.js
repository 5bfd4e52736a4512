import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setAllowlistSwitch } from '../../application/rules';
import SwitchRow from '../controls/SwitchRow';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';

/** The allowlist's two switches. `children` are more rows, below them. */
const AllowlistRows = ({ children }) => {
  const dispatch = useDispatch();
  const allowlist = useSelector(state => state.allowlist);
  const getSwitchProps = name => ({
    isOn: allowlist[name],
    onChange: isOn => dispatch(setAllowlistSwitch(name, isOn)),
  });
  return (
    <RowGroup>
      <SwitchRow
        icon={KeyRound}
        title="Sign-in codes"
        subtitle="And approval requests"
        testID="allow-codes"
        {...getSwitchProps('allowsCodes')}
      />
      <SwitchRow
        icon={AlarmClock}
        title="Reminders"
        subtitle="Calendar events and tasks"
        testID="allow-reminders"
        {...getSwitchProps('allowsReminders')}
      />
      {children}
      <ListRow icon={Phone} title="Calls and alarms" value="Always" />
    </RowGroup>
  );
};

export default memo(AllowlistRows);
