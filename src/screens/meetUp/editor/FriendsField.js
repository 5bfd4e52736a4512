import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import Chip from '../../../components/controls/Chip';
import TextField from '../../../components/forms/TextField';
import { getFriends } from '../../../domain/meetUp/meetUpDraft';
import { getFriendsError } from '../../../domain/meetUp/validateMeetUp';
import createThemedStyles from '../../../hooks/createThemedStyles';

const FriendsField = ({ form: { draft, changeDraft, getInputProps } }) => {
  const styles = useStyles();
  const friends = getFriends(draft);
  const error = getFriendsError(friends);
  const addFriends = () => !error && changeDraft({ friends, friendInput: '' });
  return (
    <TextField
      {...getInputProps('friends', 'friendInput')}
      label="Friends"
      placeholder="Who is coming?"
      error={error}
      autoCapitalize="words"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={addFriends}
      accessory={
        <Chip
          icon={Plus}
          label="Add"
          aria-label="Add friend"
          isSelected
          onPress={addFriends}
          style={styles.addButton}
        />
      }
    />
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  addButton: { paddingEnd: spacing.sm },
}));

export default memo(FriendsField);
