import { memo } from 'react';
import { View } from 'react-native';
import AppCountRow from '../../components/apps/AppCountRow';
import Card from '../../components/layout/Card';
import { RULE_MODE_LABELS } from '../../domain/rules/rules';
import createThemedStyles from '../../hooks/createThemedStyles';

const TOP_APP_COUNT = 10;

const TopAppsCard = ({ apps, onSelect }) => (
  <Card title="Top apps">
    <View style={useStyles().rows}>
      {apps.slice(0, TOP_APP_COUNT).map(app => (
        <AppCountRow
          key={app.appId}
          {...app}
          subtitle={RULE_MODE_LABELS[app.mode]}
          maxCount={apps[0].count}
          onPress={onSelect}
          testID="report-app"
        />
      ))}
    </View>
  </Card>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  rows: { gap: 2, marginVertical: -spacing.xs },
}));

export default memo(TopAppsCard);
