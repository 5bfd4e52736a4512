import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import IconButton from '../../components/controls/IconButton';
import TextField from '../../components/forms/TextField';

/** `parseInput(input)` returns `{error}`, or the `{items}` to pass to `onAdd`. */
const AddField = ({ addLabel, parseInput, onAdd, ...fieldProps }) => {
  const [input, setInput] = useState('');
  const [error, setError] = useState();

  const changeInput = text => {
    setInput(text);
    setError(undefined);
  };
  const submitInput = () => {
    const result = parseInput(input);
    setError(result.error);
    if (result.items) {
      onAdd(result.items);
      setInput('');
    }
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
