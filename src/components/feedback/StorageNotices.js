import { memo } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import createThemedStyles from '../../hooks/createThemedStyles';
import { quarantineNoticeDismissed } from '../../store/metadataSlice';
import Banner from './Banner';
import SaveWarning from './SaveWarning';

/** The storage banners that `Screen` renders below its header. */
const StorageNotices = () => {
  const dispatch = useDispatch();
  const styles = useStyles();
  const hasQuarantineNotice = useSelector(
    state => state.metadata.hasQuarantineNotice,
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.container}>
      <SaveWarning style={styles.banner} />
      {hasQuarantineNotice && (
        <Banner
          testID="quarantine-banner"
          tone="warning"
          title="Some saved data was damaged"
          message="Afterbell set it aside and opened the rest. A few items may be missing."
          actions={[
            {
              label: 'Got it',
              onPress: () => dispatch(quarantineNoticeDismissed()),
            },
          ]}
          style={styles.banner}
        />
      )}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  // With large text, the banners scroll instead of displacing the content.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));

export default memo(StorageNotices);
