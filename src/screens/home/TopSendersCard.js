import { memo } from 'react';
import AppCountRow from '../../components/apps/AppCountRow';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';

const MAX_APP_COUNT = 3;

/** `apps` is a report's list, highest count first. */
const TopSendersCard = ({ apps }) => (
  <Card testID="top-senders" title="Top senders today" style={useStyles().card}>
    {apps.slice(0, MAX_APP_COUNT).map(app => (
      <AppCountRow key={app.appId} {...app} maxCount={apps[0].count} />
    ))}
    {apps.length === 0 && (
      <AppText color="secondary">
        A quiet day so far. The apps that notify you most will show up here.
      </AppText>
    )}
  </Card>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 6, paddingVertical: spacing.md },
}));

export default memo(TopSendersCard);
