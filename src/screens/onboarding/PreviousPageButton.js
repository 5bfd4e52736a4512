import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo } from 'react';
import IconButton from '../../components/controls/IconButton';
import useBackButton from '../../hooks/useBackButton';

/** Android's Back also calls `onPress`. */
const PreviousPageButton = ({ onPress, style }) => {
  useBackButton(onPress);
  return (
    <IconButton
      icon={ArrowLeft}
      color="text"
      size={24}
      label="Back"
      onPress={onPress}
      style={style}
    />
  );
};

export default memo(PreviousPageButton);
