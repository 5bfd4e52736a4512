import { memo } from 'react';
import Card from '../../components/Card';
import TextField from '../../components/TextField';
import FriendsField from './FriendsField';

const FriendsCard = ({ form }) => (
  <Card>
    <FriendsField form={form} />
    <TextField
      label="Note"
      placeholder="Anything they should know"
      multiline
      {...form.getInputProps('note')}
    />
  </Card>
);

export default memo(FriendsCard);
