import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import IconButton from '../../components/controls/IconButton';
import TextField from '../../components/forms/TextField';

/** `onAdd(input)` returns an error message, or nothing when it added the input. */
const AddField = ({ addLabel, onAdd, ...fieldProps }) => {
  const [input, setInput] = useState('');
  const [error, setError] = useState();

  const changeInput = text => {
    setInput(text);
    setError(undefined);
  };
  const submitInput = () => {
    const message = onAdd(input);
    setError(message);
    setInput(message ? input : '');
  };

  return (
    <TextField
      value={input}
      error={error}
      onChangeText={changeInput}
      onSubmitEditing={submitInput}
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="done"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={Plus}
          color="link"
          label={addLabel}
          onPress={submitInput}
        />
      }
      {...fieldProps}
    />
  );
};

export default memo(AddField);
