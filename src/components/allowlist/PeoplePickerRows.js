import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatList } from '../../domain/formatList';
import Button from '../controls/Button';
import ListRow from '../layout/ListRow';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';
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
        leading={<Icon icon={UserPlus} color="link" style={styles.icon} />}
        color="link"
        title={`Add ${formatList(
          picker.typedPeople.map(person => `“${person.displayName}”`),
        )}`}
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

// The padding gives the icon the width of an avatar.
const styles = StyleSheet.create({ icon: { padding: 8 } });

export default memo(PeoplePickerRows);
