import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import FormField from '../../components/FormField';
import InputBox from '../../components/InputBox';
import { getFriends } from '../../domain/meetUp/meetUpDraft';
import { getFriendsError } from '../../domain/meetUp/validateMeetUp';
import createThemedStyles from '../../hooks/createThemedStyles';

const FriendsField = ({ form: { draft, changeDraft, getInputProps } }) => {
  const styles = useStyles();
  const { ref, value, onChangeText } = getInputProps('friends', 'friendInput');
  const friends = getFriends(draft);
  const error = getFriendsError(friends);
  const addFriends = () => !error && changeDraft({ friends, friendInput: '' });
  const removeFriend = index =>
    changeDraft({
      friends: draft.friends.filter((_, other) => other !== index),
    });

  return (
    <FormField label="Friends" error={error}>
      {draft.friends.length > 0 && (
        <View style={styles.chips}>
          {draft.friends.map((name, index) => (
            <Chip
              key={index}
              label={name}
              aria-label={`Remove ${name}`}
              trailingIcon={X}
              onPress={() => removeFriend(index)}
            />
          ))}
        </View>
      )}
      <InputBox
        {...{ ref, value, onChangeText }}
        aria-label="Friend’s name"
        placeholder="Who is coming?"
        autoCapitalize="words"
        autoCorrect={false}
        submitBehavior="submit"
        isInvalid={Boolean(error)}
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
    </FormField>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  addButton: { paddingEnd: spacing.sm },
}));

export default memo(FriendsField);
