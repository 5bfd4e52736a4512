import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setRuleMode } from '../../application/rules';
import { formatAppLabel, getAppId } from '../../domain/apps';
import { RULE_MODE_LABELS, RULE_MODES } from '../../domain/rules/rules';
import { selectRuleMode } from '../../store/selectors/rules';
import SegmentedControl from '../controls/SegmentedControl';

const MODE_TONES = {
  collect: 'collected',
  allow: 'allowed',
  follow: 'default',
};

/** Shows and sets the rule of `app`: `{packageName, appLabel, isWorkProfile}`. */
const RuleModeControl = ({ app }) => {
  const dispatch = useDispatch();
  const selectedMode = useSelector(state => selectRuleMode(state, app));
  return (
    <SegmentedControl
      label={`Rule for ${formatAppLabel(app)}`}
      options={RULE_MODES.map(mode => ({
        value: mode,
        label: RULE_MODE_LABELS[mode],
        tone: MODE_TONES[mode],
        testID: `rule-${getAppId(app)}-${mode}`,
      }))}
      value={selectedMode}
      onChange={mode => dispatch(setRuleMode(app, mode))}
    />
  );
};

export default memo(RuleModeControl);
