import { memo } from 'react';
import Card from '../../components/Card';
import TextField from '../../components/TextField';
import FriendChips from './FriendChips';
import FriendsField from './FriendsField';

// The chips follow the input, so that new rows cannot push it under the keyboard.
const FriendsCard = ({ form }) => (
  <Card>
    <FriendsField form={form} />
    {form.draft.friends.length > 0 && (
      <FriendChips
        friends={form.draft.friends}
        onChange={friends => form.changeDraft({ friends })}
      />
    )}
    <TextField
      label="Note"
      placeholder="Anything they should know"
      multiline
      {...form.getInputProps('note')}
    />
  </Card>
);

export default memo(FriendsCard);
