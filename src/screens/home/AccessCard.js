import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import Banner from '../../components/feedback/Banner';
import createThemedStyles from '../../hooks/createThemedStyles';
import useAccessError from './useAccessError';

const AccessCard = () => {
  const styles = useStyles();
  const accessError = useAccessError();
  return accessError ? (
    <Banner
      testID="regrant-card"
      tone="error"
      icon={BellOff}
      style={styles.card}
      {...accessError}
    />
  ) : null;
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.danger },
}));

export default memo(AccessCard);
