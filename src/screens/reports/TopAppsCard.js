import { memo } from 'react';
import { View } from 'react-native';
import AppCountRow from '../../components/apps/AppCountRow';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';

const TOP_APP_COUNT = 10;

const TopAppsCard = ({ apps, onSelect }) => (
  <Card
    title="Top apps"
    accessory={
      <AppText variant="caption" color="muted">
        Tap to set a rule
      </AppText>
    }
  >
    <View style={useStyles().rows}>
      {apps.slice(0, TOP_APP_COUNT).map(app => (
        <AppCountRow
          key={app.packageName}
          {...app}
          maxCount={apps[0].count}
          onPress={() => onSelect(app.packageName)}
          testID="report-app"
        />
      ))}
    </View>
  </Card>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  rows: { marginVertical: -spacing.sm },
}));

export default memo(TopAppsCard);
