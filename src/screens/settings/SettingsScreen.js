import { memo } from 'react';
import { StyleSheet } from 'react-native';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import AppText from '../../components/typography/AppText';
import useServices from '../../hooks/useServices';
import AccessRow from './AccessRow';
import DeleteDataRow from './DeleteDataRow';
import DigestRow from './DigestRow';
import DigestTimeRow from './DigestTimeRow';
import PermissionRow from './PermissionRow';
import RetentionRow from './RetentionRow';

const SettingsScreen = () => {
  const { appInfo } = useServices();
  return (
    <Screen hasBackButton isScrollable title="Settings">
      <RowGroup title="Inbox">
        <RetentionRow />
        <DigestRow />
        <DigestTimeRow />
      </RowGroup>
      <RowGroup title="Permissions">
        <AccessRow />
        <PermissionRow name="notifications" />
        <PermissionRow name="contacts" />
        <PermissionRow name="location" />
      </RowGroup>
      <RowGroup title="Your data">
        <DeleteDataRow />
      </RowGroup>
      <AppText variant="caption" color="muted" style={styles.footer}>
        Afterbell {appInfo.version}
        {'\n'}Map data © OpenStreetMap contributors
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({ footer: { textAlign: 'center' } });

export default memo(SettingsScreen);
