import { StyleSheet } from 'react-native';
import Screen from '../../components/layout/Screen';
import AppText from '../../components/typography/AppText';
import useServices from '../../hooks/useServices';
import DataCard from './DataCard';
import DigestCard from './DigestCard';
import PermissionsCard from './PermissionsCard';
import RetentionCard from './RetentionCard';

export default function SettingsScreen() {
  const { appInfo } = useServices();
  return (
    <Screen hasBackButton isScrollable title="Settings">
      <RetentionCard />
      <DigestCard />
      <PermissionsCard />
      <DataCard />
      <AppText variant="caption" color="muted" style={styles.about}>
        Afterbell {appInfo.version}
        {'\n'}Map data © OpenStreetMap contributors
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { textAlign: 'center' } });
