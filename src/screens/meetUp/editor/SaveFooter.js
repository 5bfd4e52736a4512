import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../../components/controls/Button';
import FieldError from '../../../components/forms/FieldError';
import createThemedStyles from '../../../hooks/createThemedStyles';

const SaveFooter = ({ status, isLocating, onSave }) => (
  <View style={useStyles().footer}>
    {status === 'failed' && (
      <FieldError message="Couldn’t save this plan. Tap Save to try again." />
    )}
    <Button
      testID="meet-up-save"
      label="Save"
      disabled={status === 'saving' || isLocating}
      onPress={onSave}
    />
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: spacing.sm },
}));

export default memo(SaveFooter);
