import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { setScheduleEnabled } from '../../application/schedules';
import SwitchIndicator from '../../components/controls/SwitchIndicator';
import Touchable from '../../components/controls/Touchable';
import ListRow from '../../components/layout/ListRow';
import { formatScheduleTimes } from '../../domain/focus/focusText';
import createThemedStyles from '../../hooks/createThemedStyles';
import useIs24Hour from '../../hooks/useIs24Hour';

const ICONS_BY_ID = { work: Briefcase, sleep: Moon };

const ScheduleHeader = ({ schedule, onEdit }) => {
  const dispatch = useDispatch();
  const styles = useStyles();
  const { id, name, isEnabled } = schedule;
  const timesText = formatScheduleTimes(schedule, useIs24Hour());
  return (
    <View style={styles.header}>
      <ListRow
        icon={ICONS_BY_ID[id] ?? Clock}
        title={name}
        subtitle={timesText}
        aria-label={`Edit ${name}, ${timesText}`}
        testID={`schedule-edit-${id}`}
        onPress={() => onEdit(id)}
        style={styles.row}
      />
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={isEnabled}
        testID={`schedule-switch-${id}`}
        onPress={() => dispatch(setScheduleEnabled(id, !isEnabled))}
        style={styles.switch}
      >
        <SwitchIndicator isOn={isEnabled} />
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', gap: spacing.sm },
  row: { flex: 1 },
  switch: { alignItems: 'flex-end', justifyContent: 'center' },
}));

export default memo(ScheduleHeader);
