import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import PanelIllustration from './PanelIllustration';

/** The element `notice` takes the space of the illustration. */
const OnboardingPanel = ({ panel, width, isCurrent, notice }) => {
  const styles = useStyles();
  return (
    <View aria-hidden={!isCurrent} style={[styles.panel, { width }]}>
      <ScrollView
        tabIndex={isCurrent ? 0 : -1}
        contentContainerStyle={styles.content}
      >
        {!notice && <PanelIllustration panel={panel} />}
        <AppText role="heading" variant="title" style={styles.title}>
          {panel.title}
        </AppText>
        <AppText color="secondary" style={styles.message}>
          {panel.message}
        </AppText>
        {notice}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  panel: { height: '100%' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { textAlign: 'center' },
  message: {
    ...typography.label,
    marginBottom: spacing.sm,
    fontWeight: '400',
    textAlign: 'center',
  },
}));

export default memo(OnboardingPanel);
