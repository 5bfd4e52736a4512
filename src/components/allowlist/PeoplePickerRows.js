import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';
import { formatPeople } from '../../domain/formatAllowlist';
import Button from '../controls/Button';
import ListRow from '../layout/ListRow';
import AppText from '../typography/AppText';
import PersonRow from './PersonRow';

/** `picker` is the result of `usePeoplePicker`. */
const PeoplePickerRows = ({ picker }) => (
  <>
    {picker.rows.map((row, index) => (
      <PersonRow key={index} {...row} />
    ))}
    {picker.hasMoreRows && (
      <Button variant="link" label="Show more" onPress={picker.showMoreRows} />
    )}
    {picker.typedPeople && (
      <ListRow
        icon={UserPlus}
        color="link"
        title={`Add ${formatPeople(picker.typedPeople)}`}
        subtitle="As typed"
        hasChevron={false}
        onPress={picker.addTypedPeople}
      />
    )}
    {picker.rows.length === 0 && !picker.typedPeople && (
      <AppText color="muted" aria-live="polite">
        {picker.error ?? 'Type a name as it appears in messages, or a number.'}
      </AppText>
    )}
  </>
);

export default memo(PeoplePickerRows);
