import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import ListRow from '../../components/layout/ListRow';
import AppText from '../../components/typography/AppText';
import Subtitle from '../../components/typography/Subtitle';
import {
  formatDistance,
  formatWalkingTime,
} from '../../domain/places/formatDistance';
import {
  formatRestroomTitle,
  summarizeRestroom,
} from '../../domain/places/formatRestroom';
import createThemedStyles from '../../hooks/createThemedStyles';
import useIs24Hour from '../../hooks/useIs24Hour';
import RestroomIcon from './RestroomIcon';

// Below this window width the icon is omitted, so that long words fit the title.
const MIN_WIDTH_WITH_ICON = 360;

const RestroomRow = ({ restroom, isStale, onOpen }) => {
  const styles = useStyles();
  const { distanceM } = restroom;
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_WITH_ICON;
  return (
    <ListRow
      testID="restroom-row"
      leading={hasIcon && <RestroomIcon size={18} />}
      title={formatRestroomTitle(restroom)}
      subtitle={summarizeRestroom(restroom, useIs24Hour())}
      trailing={
        <View style={styles.distance}>
          <AppText variant="strong" color={isStale ? 'muted' : 'text'}>
            {formatDistance(distanceM)}
          </AppText>
          <Subtitle text={isStale ? 'earlier' : formatWalkingTime(distanceM)} />
        </View>
      }
      onPress={() => onOpen(restroom)}
      style={styles.row}
    />
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.xs },
  // A minimum width keeps the title's line breaks when `isStale` changes.
  distance: { alignItems: 'flex-end', minWidth: 72 },
}));

export default memo(RestroomRow);
