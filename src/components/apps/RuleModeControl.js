import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setRuleMode } from '../../application/rules';
import { formatAppLabel, getAppId } from '../../domain/apps';
import { RULE_MODE_LABELS, RULE_MODES } from '../../domain/rules';
import { selectRuleMode } from '../../store/selectors/rules';
import SegmentedControl from '../controls/SegmentedControl';

/** Shows the rule of `app`, `{packageName, appLabel, isWorkProfile}`, and saves a change at once. */
const RuleModeControl = props => {
  const { app = props } = props;
  const dispatch = useDispatch();
  const selectedMode = useSelector(state => selectRuleMode(state, app));
  return (
    <SegmentedControl
      label={`Rule for ${formatAppLabel(app)}`}
      options={RULE_MODES.map(mode => ({
        value: mode,
        label: RULE_MODE_LABELS[mode],
        testID: `rule-${getAppId(app)}-${mode}`,
      }))}
      value={selectedMode}
      onChange={mode => dispatch(setRuleMode(app, mode))}
    />
  );
};

export default memo(RuleModeControl);
