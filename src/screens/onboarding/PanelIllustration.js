import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Icon from '../../components/typography/Icon';
import createThemedStyles from '../../hooks/createThemedStyles';
import SampleNotification from './SampleNotification';

// On a shorter screen the emblem would push the text out of view.
const MIN_EMBLEM_SCREEN_HEIGHT = 700;

const PanelIllustration = ({ panel }) => {
  const { height } = useSafeAreaFrame();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      {panel.samples.map(sample => (
        <SampleNotification key={sample.title} {...sample} />
      ))}
      {height >= MIN_EMBLEM_SCREEN_HEIGHT && (
        <>
          <View style={styles.arrow}>
            {panel.hasArrow && <Icon icon={ChevronsDown} size={24} />}
          </View>
          <Icon
            icon={panel.icon}
            color="onPrimary"
            size={44}
            style={styles.emblem}
          />
        </>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  illustration: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
  },
  arrow: { alignSelf: 'center', height: 24 },
  emblem: {
    alignSelf: 'center',
    marginBottom: spacing.lg,
    padding: 22,
    borderRadius: 28,
    backgroundColor: colors.primary,
  },
}));

export default memo(PanelIllustration);
