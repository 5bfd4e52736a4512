import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import Sheet from '../../components/overlays/Sheet';
import DetailLine from '../../components/places/DetailLine';
import { formatVicinity } from '../../domain/places/formatPlace';
import {
  formatFee,
  formatGender,
  formatOpeningHours,
  formatRestroomDistance,
  formatRestroomName,
  formatWheelchair,
} from '../../domain/places/formatRestroom';
import createThemedStyles from '../../hooks/createThemedStyles';
import useIs24Hour from '../../hooks/useIs24Hour';
import RestroomIcon from './RestroomIcon';

/** `distanceOrigin` is `{center, isStale}` or null, and can change while it is open. */
const RestroomSheet = ({ restroom, distanceOrigin, onOpenMaps, onClose }) => {
  const styles = useStyles();
  const hoursText = formatOpeningHours(restroom.openingHours, useIs24Hour());
  const distanceText =
    distanceOrigin && formatRestroomDistance(restroom, distanceOrigin);
  return (
    <Sheet
      title={formatRestroomName(restroom)}
      subtitle={formatVicinity(restroom.landmarkName)}
      leading={<RestroomIcon size={24} />}
      onClose={onClose}
    >
      <View style={styles.details}>
        <DetailLine icon={Footprints} text={distanceText} />
        <DetailLine icon={Clock} text={hoursText} />
        <DetailLine icon={User} text={formatGender(restroom.gender)} />
        <DetailLine icon={Coins} text={formatFee(restroom.fee)} />
        <DetailLine
          icon={Accessibility}
          text={formatWheelchair(restroom.wheelchair)}
        />
      </View>
      <Button icon={Navigation} label="Open in maps" onPress={onOpenMaps} />
    </Sheet>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  details: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));

export default memo(RestroomSheet);
