import { memo } from 'react';
import RemovableChips from '../../../components/controls/RemovableChips';
import TextField from '../../../components/forms/TextField';
import Card from '../../../components/layout/Card';
import FriendsField from './FriendsField';

// The chips are below the input, so that adding one does not move it behind the keyboard.
const FriendsCard = ({ form }) => (
  <Card>
    <FriendsField form={form} />
    <RemovableChips
      labels={form.draft.friends}
      onRemove={removedIndex =>
        form.changeDraft({
          friends: form.draft.friends.filter(
            (_, index) => index !== removedIndex,
          ),
        })
      }
    />
    <TextField
      label="Note"
      placeholder="Anything they should know"
      multiline
      {...form.getInputProps('note')}
    />
  </Card>
);

export default memo(FriendsCard);
