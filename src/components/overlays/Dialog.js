import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Button from '../controls/Button';
import AppText from '../typography/AppText';
import Overlay from './Overlay';

/** Asks for confirmation for as long as it is mounted. */
const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  testID,
}) => {
  const styles = useStyles();
  return (
    <Overlay
      label={title}
      onClose={onCancel}
      testID={testID}
      style={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        <AppText color="secondary">{message}</AppText>
        <View style={styles.actions}>
          <Button variant="link" label={cancelLabel} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    marginBottom: 'auto',
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
}));

export default memo(Dialog);
