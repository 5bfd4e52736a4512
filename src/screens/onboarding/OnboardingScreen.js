import { memo } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../../components/controls/Button';
import SaveWarning from '../../components/feedback/SaveWarning';
import SnackbarAnchor from '../../components/feedback/SnackbarAnchor';
import createThemedStyles from '../../hooks/createThemedStyles';
import AccessPanel from './AccessPanel';
import AllowlistPanel from './AllowlistPanel';
import CollectionPanel from './CollectionPanel';
import OnboardingHeader from './OnboardingHeader';
import PageDots from './PageDots';
import useOnboarding from './useOnboarding';
import usePager from './usePager';

const PAGE_COUNT = 3;

const OnboardingScreen = () => {
  const styles = useStyles();
  const { needsAccess, isAccessRefused, openSettings, completeOnboarding } =
    useOnboarding();
  const { pageIndex, isMeasured, getPageProps, showNextPage, scrollViewProps } =
    usePager();

  const lastAction = needsAccess
    ? { label: 'Open notification access', onPress: openSettings }
    : { label: 'Get started', onPress: completeOnboarding };
  const action =
    pageIndex === PAGE_COUNT - 1
      ? lastAction
      : { label: 'Next', onPress: showNextPage };

  return (
    <SafeAreaView testID="onboarding" style={styles.screen}>
      <OnboardingHeader onSkip={completeOnboarding} />
      <SaveWarning style={styles.warning} />
      <ScrollView {...scrollViewProps}>
        {isMeasured && <CollectionPanel {...getPageProps(0)} />}
        {isMeasured && <AllowlistPanel {...getPageProps(1)} />}
        {isMeasured && (
          <AccessPanel
            isAccessRefused={isAccessRefused}
            onRetry={openSettings}
            {...getPageProps(2)}
          />
        )}
      </ScrollView>
      <SnackbarAnchor style={styles.footer}>
        <PageDots pageCount={PAGE_COUNT} pageIndex={pageIndex} />
        <Button {...action} />
      </SnackbarAnchor>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  screen: { flex: 1 },
  warning: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  footer: { gap: spacing.lg, padding: spacing.lg },
}));

export default memo(OnboardingScreen);
