import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { setRuleMode } from '../../application/rules';
import { RULE_MODES } from '../../domain/rules';
import SegmentedControl from '../controls/SegmentedControl';

const MODE_LABELS = {
  collect: 'Collect',
  allow: 'Allow',
  follow: 'Follow focus',
};

/** Shows an app's rule and saves a change at once. */
const RuleModeControl = ({ packageName, appLabel, mode }) => {
  const dispatch = useDispatch();
  return (
    <SegmentedControl
      label={`Rule for ${appLabel}`}
      options={RULE_MODES.map(value => ({
        value,
        label: MODE_LABELS[value],
        testID: `rule-${packageName}-${value}`,
      }))}
      value={mode}
      onChange={value =>
        dispatch(setRuleMode({ packageName, appLabel }, value))
      }
    />
  );
};

export default memo(RuleModeControl);
