import { memo } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import SnackbarAnchor from '../../components/feedback/SnackbarAnchor';
import createThemedStyles from '../../hooks/createThemedStyles';
import OnboardingHeader from './OnboardingHeader';
import OnboardingPanel from './OnboardingPanel';
import PageDots from './PageDots';
import { PANELS } from './panels';
import useOnboarding from './useOnboarding';
import usePager from './usePager';

const LAST_PAGE_INDEX = PANELS.length - 1;

const OnboardingScreen = () => {
  const styles = useStyles();
  const { needsAccess, isAccessRefused, openSettings, completeOnboarding } =
    useOnboarding();
  const { pageIndex, pageWidth, showNextPage, scrollViewProps } = usePager();

  const lastAction = needsAccess
    ? { label: 'Open notification access', onPress: openSettings }
    : { label: 'Get started', onPress: completeOnboarding };
  const action =
    pageIndex === LAST_PAGE_INDEX
      ? lastAction
      : { label: 'Next', onPress: showNextPage };
  const retryBanner = isAccessRefused && (
    <Banner
      testID="access-retry-banner"
      tone="warning"
      title="Access was not granted"
      message="Switch on Afterbell in the list. If its switch is greyed out, open Afterbell’s App info, tap the three dots and choose “Allow restricted settings” first."
      actions={[{ label: 'Try again', onPress: openSettings }]}
    />
  );

  return (
    <SafeAreaView testID="onboarding" style={styles.screen}>
      <OnboardingHeader onSkip={completeOnboarding} />
      <ScrollView {...scrollViewProps}>
        {pageWidth > 0 &&
          PANELS.map((panel, index) => (
            <OnboardingPanel
              key={panel.title}
              panel={panel}
              width={pageWidth}
              isCurrent={index === pageIndex}
              notice={index === LAST_PAGE_INDEX && retryBanner}
            />
          ))}
      </ScrollView>
      <SnackbarAnchor style={styles.footer}>
        <PageDots pageCount={PANELS.length} pageIndex={pageIndex} />
        <Button {...action} />
      </SnackbarAnchor>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  screen: { flex: 1 },
  footer: { gap: spacing.lg, padding: spacing.lg },
}));

export default memo(OnboardingScreen);
