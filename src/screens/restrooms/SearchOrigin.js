import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo } from 'react';
import { View } from 'react-native';
import Chip from '../../components/controls/Chip';
import AppText from '../../components/typography/AppText';
import {
  formatPlaceName,
  formatVicinity,
  stripVicinity,
} from '../../domain/places/formatPlace';
import createThemedStyles from '../../hooks/createThemedStyles';

const SearchOrigin = ({ place, onClear }) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-level={2}
        variant="strong"
        numberOfLines={2}
        style={styles.name}
      >
        {formatVicinity(stripVicinity(formatPlaceName(place)))}
      </AppText>
      <Chip
        icon={LocateFixed}
        label="Use my location"
        isSelected
        onPress={onClear}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.xs,
  },
  name: { flex: 1 },
}));

export default memo(SearchOrigin);
