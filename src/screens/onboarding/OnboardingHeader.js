import BellDot from 'lucide-react-native/icons/bell-dot';
import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import createThemedStyles from '../../hooks/createThemedStyles';
import PreviousPageButton from './PreviousPageButton';

const OnboardingHeader = ({ onBack, onSkip }) => {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack ? (
        <PreviousPageButton onPress={onBack} style={styles.backButton} />
      ) : (
        <Icon icon={BellDot} color="link" size={24} />
      )}
      <AppText variant="heading" style={styles.name}>
        Afterbell
      </AppText>
      <Button variant="link" label="Not now" onPress={onSkip} />
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  backButton: { marginHorizontal: -spacing.md },
  name: { flex: 1 },
}));

export default memo(OnboardingHeader);
