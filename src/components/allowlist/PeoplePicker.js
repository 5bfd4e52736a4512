import { memo } from 'react';
import Button from '../controls/Button';
import SearchField from '../forms/SearchField';
import Sheet from '../overlays/Sheet';
import ContactsAccessBanner from './ContactsAccessBanner';
import PeoplePickerRows from './PeoplePickerRows';
import usePeoplePicker from './usePeoplePicker';

/** A sheet that edits the allowlist's people. Each change is saved at once. */
const PeoplePicker = ({ onClose }) => {
  const picker = usePeoplePicker();
  const submitAndClose = () => {
    picker.submitQuery();
    onClose();
  };
  return (
    <Sheet
      isFullHeight
      title="People"
      subtitle={`${picker.selectedCount || 'None'} selected`}
      testID="people-picker"
      onClose={onClose}
      header={
        <SearchField
          placeholder="Name or number"
          autoCapitalize="words"
          value={picker.query}
          onChangeText={picker.changeQuery}
          onSubmitEditing={picker.submitQuery}
        />
      }
      footer={
        <Button
          label={picker.isQueryPending ? 'Add and close' : 'Done'}
          onPress={submitAndClose}
        />
      }
    >
      <PeoplePickerRows picker={picker} />
      <ContactsAccessBanner message="Allow access to pick from your contacts. They stay on this phone." />
    </Sheet>
  );
};

export default memo(PeoplePicker);
