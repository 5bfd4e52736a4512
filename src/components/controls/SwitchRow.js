import { memo } from 'react';
import ListRow from '../layout/ListRow';
import SwitchIndicator from './SwitchIndicator';

/** A `ListRow` that is a switch as a whole. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    trailing={<SwitchIndicator isOn={isOn} />}
    {...rowProps}
  />
);

export default memo(SwitchRow);
