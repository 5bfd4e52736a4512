import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import createThemedStyles from '../../hooks/createThemedStyles';
import IconButton from '../controls/IconButton';
import InputBox from './InputBox';

/** `placeholder` is also the accessible name. Other props go to the input. */
const SearchField = ({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) => (
  <InputBox
    icon={Search}
    role="searchbox"
    aria-label={placeholder}
    placeholder={placeholder}
    value={value}
    onChangeText={onChangeText}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    style={[useStyles().box, style]}
    accessory={
      value !== '' && (
        <IconButton
          icon={X}
          size={18}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )
    }
    {...inputProps}
  />
);

const useStyles = createThemedStyles(({ colors }) => ({
  box: { backgroundColor: colors.card },
}));

export default memo(SearchField);
