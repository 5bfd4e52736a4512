import { memo } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Button from '../controls/Button';
import FadeInView from '../layout/FadeInView';
import AppText from '../typography/AppText';
import Overlay from './Overlay';

/** Asks to confirm a destructive action, for as long as it is mounted. */
const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) => {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onCancel}>
      <FadeInView style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onCancel}
          style={styles.scrim}
        />
      </FadeInView>
      <FadeInView distance={24} style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
          <View style={styles.actions}>
            <Button variant="link" label={cancelLabel} onPress={onCancel} />
            <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          </View>
        </ScrollView>
      </FadeInView>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({ colors, radius, shadow, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    marginVertical: 'auto',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadow,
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
