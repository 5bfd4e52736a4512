import { memo } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../../components/controls/Button';
import SaveWarning from '../../components/feedback/SaveWarning';
import SnackbarAnchor from '../../components/feedback/SnackbarAnchor';
import FadeInView from '../../components/layout/FadeInView';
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
  const { pageIndex, panHandlers, showNextPage, showPreviousPage } =
    usePager(PAGE_COUNT);

  const lastAction = needsAccess
    ? { label: 'Open notification access', onPress: openSettings }
    : { label: 'Get started', onPress: completeOnboarding };
  const action =
    pageIndex === PAGE_COUNT - 1
      ? lastAction
      : { label: 'Next', onPress: showNextPage };

  return (
    <SafeAreaView testID="onboarding" style={styles.screen}>
      <OnboardingHeader
        onBack={pageIndex > 0 ? showPreviousPage : undefined}
        onSkip={completeOnboarding}
      />
      <SaveWarning style={styles.warning} />
      <FadeInView key={pageIndex} style={styles.page} {...panHandlers}>
        {pageIndex === 0 && <CollectionPanel />}
        {pageIndex === 1 && <AllowlistPanel />}
        {pageIndex === 2 && (
          <AccessPanel
            isAccessRefused={isAccessRefused}
            onRetry={openSettings}
          />
        )}
      </FadeInView>
      <SnackbarAnchor style={styles.footer}>
        <PageDots pageCount={PAGE_COUNT} pageIndex={pageIndex} />
        <Button {...action} />
      </SnackbarAnchor>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  screen: { flex: 1 },
  page: { flex: 1, userSelect: 'none' },
  warning: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
}));

export default memo(OnboardingScreen);
