import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { View } from 'react-native';
import DetailLine from '../../components/places/DetailLine';
import AppText from '../../components/typography/AppText';
import {
  formatDistance,
  formatWalkingTime,
} from '../../domain/places/formatDistance';
import {
  formatFee,
  formatOpeningHours,
  formatRestroomName,
  formatVicinity,
  formatWheelchair,
} from '../../domain/places/formatRestroom';
import createThemedStyles from '../../hooks/createThemedStyles';
import RestroomIcon from './RestroomIcon';

const RestroomDetails = ({ restroom }) => {
  const styles = useStyles();
  const { distanceM, landmarkName, fee, wheelchair, openingHours } = restroom;
  return (
    <>
      <View style={styles.header}>
        <RestroomIcon size={24} />
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.name}
        >
          {formatRestroomName(restroom)}
        </AppText>
      </View>
      <DetailLine
        icon={Footprints}
        text={`${formatDistance(distanceM)} · ${formatWalkingTime(distanceM)}`}
      />
      <DetailLine icon={MapPin} text={formatVicinity(landmarkName)} />
      <DetailLine icon={Clock} text={formatOpeningHours(openingHours)} />
      <DetailLine icon={Coins} text={formatFee(fee)} />
      <DetailLine icon={Accessibility} text={formatWheelchair(wheelchair)} />
    </>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
}));

export default memo(RestroomDetails);
