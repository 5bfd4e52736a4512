import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import IconButton from '../../components/controls/IconButton';
import TextField from '../../components/forms/TextField';

/** `list` is `people` or `words` from `useAllowlist`. */
const AddField = ({ addLabel, list, ...fieldProps }) => {
  const { input, setInput, parseInput, onAdd } = list;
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
