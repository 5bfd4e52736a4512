import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import Button from '../../components/controls/Button';
import DiscardGuard from '../../components/forms/DiscardGuard';
import Screen from '../../components/layout/Screen';
import ScheduleForm from './ScheduleForm';
import useScheduleEditor from './useScheduleEditor';

const ScheduleEditorScreen = ({ route }) => {
  const scheduleId = route.params?.scheduleId;
  const { draft, errors, hasChanges, changeDraft, saveDraft, removeSchedule } =
    useScheduleEditor(scheduleId);
  return (
    <Screen
      hasBackButton
      isScrollable
      testID="schedule-editor"
      title={scheduleId ? 'Edit schedule' : 'New schedule'}
      footer={
        <Button testID="schedule-save" label="Save" onPress={saveDraft} />
      }
    >
      <ScheduleForm draft={draft} errors={errors} onChange={changeDraft} />
      {scheduleId && (
        <Button
          variant="secondary"
          color="error"
          icon={Trash}
          label="Delete schedule"
          testID="schedule-delete"
          onPress={removeSchedule}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
};

export default memo(ScheduleEditorScreen);
