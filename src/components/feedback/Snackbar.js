import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Button from '../controls/Button';
import AppText from '../typography/AppText';

const Snackbar = ({ message, onUndo }) => {
  const styles = useStyles();
  return (
    <View testID="snackbar" style={styles.snackbar}>
      <AppText color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Button
          variant="link"
          color="inverseLink"
          label="Undo"
          onPress={onUndo}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(
  ({ colors, radius, shadow, spacing, touchTarget }) => ({
    snackbar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: touchTarget,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.md,
      backgroundColor: colors.inverse,
      boxShadow: shadow,
    },
    message: { flex: 1, padding: spacing.md },
  }),
);

export default memo(Snackbar);
