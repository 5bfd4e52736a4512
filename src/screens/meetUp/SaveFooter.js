import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import createThemedStyles from '../../hooks/createThemedStyles';

const SaveFooter = ({ status, isLocating, onSave }) => (
  <View style={useStyles().footer}>
    {status === 'failed' && (
      <Banner
        tone="error"
        message="Couldn’t save. Free up some space on your phone, then try again."
      />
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
  footer: { gap: spacing.md },
}));

export default memo(SaveFooter);
