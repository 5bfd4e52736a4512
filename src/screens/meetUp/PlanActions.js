import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import createThemedStyles from '../../hooks/createThemedStyles';
import LocationButton from './LocationButton';

const PlanActions = ({ location, sharePlan, copyPlan, openMaps }) => {
  const styles = useStyles();
  return (
    <>
      <Button
        testID="meet-up-share"
        icon={Share2}
        label="Share"
        onPress={sharePlan}
      />
      <LocationButton
        variant="secondary"
        label="Share my current location"
        location={location}
      />
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={Copy}
          label="Copy plan"
          onPress={copyPlan}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={Navigation}
          label="Open in maps"
          onPress={openMaps}
          style={styles.button}
        />
      </View>
    </>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));

export default memo(PlanActions);
