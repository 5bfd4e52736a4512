import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import useTheme from '../../hooks/useTheme';

const RefreshButton = ({ isLoading, onPress }) => {
  const { colors, touchTarget } = useTheme();
  return isLoading ? (
    <ActivityIndicator
      aria-label="Refreshing"
      color={colors.link}
      style={{ width: touchTarget }}
    />
  ) : (
    <IconButton icon={RefreshCw} label="Refresh" onPress={onPress} />
  );
};

export default memo(RefreshButton);
