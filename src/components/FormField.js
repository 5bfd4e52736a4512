import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../hooks/createThemedStyles';
import AppText from './AppText';

/** Shows `label` above a control and `error` below it. */
const FormField = ({ label, error, style, children, ...viewProps }) => (
  <View style={[useStyles().field, style]} {...viewProps}>
    <AppText variant="captionStrong" color="secondary">
      {label}
    </AppText>
    {children}
    {error ? (
      <AppText role="alert" aria-live="polite" variant="caption" color="error">
        {error}
      </AppText>
    ) : null}
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
}));

export default memo(FormField);
