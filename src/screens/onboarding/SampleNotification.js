import { memo } from 'react';
import Pill from '../../components/feedback/Pill';
import Card from '../../components/layout/Card';
import ListRow from '../../components/layout/ListRow';
import Icon from '../../components/typography/Icon';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';

/** An illustration of a notification. `status` holds the props of a `Pill`. */
const SampleNotification = ({ icon, color, title, text, status }) => {
  const backgroundColor = useTheme().colors[color];
  const styles = useStyles();
  return (
    <Card aria-hidden style={styles.card}>
      <ListRow
        leading={
          <Icon
            icon={icon}
            color="onPrimary"
            style={[styles.icon, { backgroundColor }]}
          />
        }
        title={title}
        subtitle={text}
        trailing={<Pill {...status} />}
      />
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  icon: { padding: spacing.sm, borderRadius: 10 },
}));

export default memo(SampleNotification);
