import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import AppText from '../typography/AppText';

const LoadingState = ({ label }) => (
  <View style={useStyles().container}>
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={useTheme().colors.link}
    />
    <AppText aria-hidden color="muted">
      {label}
    </AppText>
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
}));

export default memo(LoadingState);
