import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import FieldError from './FieldError';

/** Shows `label` above a control and `error` below it. */
const FormField = ({ label, error, style, children }) => (
  <View style={[useStyles().field, style]}>
    <AppText variant="overline" color="muted">
      {label}
    </AppText>
    {children}
    <FieldError message={error} />
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
}));

export default memo(FormField);
