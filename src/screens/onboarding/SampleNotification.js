import { memo } from 'react';
import { View } from 'react-native';
import Pill from '../../components/feedback/Pill';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';

/** A drawn notification. Each step of `depth` moves it further back. */
const SampleNotification = ({
  icon,
  color,
  title,
  text,
  status,
  depth = 0,
}) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card style={[styles.card, { transform: [{ scale: 1 - 0.08 * depth }] }]}>
      <Icon
        icon={icon}
        color="onPrimary"
        style={[
          styles.icon,
          { backgroundColor: colors[color], opacity: 1 - 0.25 * depth },
        ]}
      />
      <View style={styles.body}>
        <AppText variant="strong" color={depth === 0 ? 'text' : 'muted'}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {text}
        </AppText>
      </View>
      {status && <Pill {...status} />}
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  icon: { padding: spacing.sm, borderRadius: 10 },
  body: { flex: 1 },
}));

export default memo(SampleNotification);
