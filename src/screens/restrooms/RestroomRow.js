import { memo } from 'react';
import { View } from 'react-native';
import ListRow from '../../components/layout/ListRow';
import AppText from '../../components/typography/AppText';
import {
  formatDistance,
  formatWalkingTime,
} from '../../domain/places/formatDistance';
import {
  formatRestroomName,
  summarizeRestroom,
} from '../../domain/places/formatRestroom';
import createThemedStyles from '../../hooks/createThemedStyles';
import RestroomIcon from './RestroomIcon';

const RestroomRow = ({ restroom, onOpen }) => {
  const styles = useStyles();
  return (
    <ListRow
      testID="restroom-row"
      leading={<RestroomIcon />}
      title={formatRestroomName(restroom)}
      subtitle={summarizeRestroom(restroom)}
      trailing={
        <View style={styles.distance}>
          <AppText variant="strong">
            {formatDistance(restroom.distanceM)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatWalkingTime(restroom.distanceM)}
          </AppText>
        </View>
      }
      onPress={() => onOpen(restroom)}
      style={styles.row}
    />
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
  distance: { alignItems: 'flex-end' },
}));

export default memo(RestroomRow);
