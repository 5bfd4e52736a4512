import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { formatNumber } from '../../../domain/formatCount';
import createThemedStyles from '../../../hooks/createThemedStyles';
import Button from '../../controls/Button';
import FadeInView from '../../layout/FadeInView';

/** Floats over a list in which `rowCount` rows have deferred records. */
const DeferredRowsButton = ({ rowCount, onPress }) => {
  const styles = useStyles();
  return (
    <FadeInView distance={-12} aria-live="polite" style={styles.container}>
      <Button
        icon={ArrowUp}
        label={`${formatNumber(rowCount)} just arrived`}
        onPress={onPress}
        style={styles.button}
      />
    </FadeInView>
  );
};

const useStyles = createThemedStyles(({ radius, shadow, spacing }) => ({
  container: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  button: { borderRadius: radius.pill, boxShadow: shadow },
}));

export default memo(DeferredRowsButton);
