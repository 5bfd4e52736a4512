import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openAccessSettings } from '../../application/access';
import Banner from '../../components/feedback/Banner';

const TITLES = {
  denied: 'Notification access is off',
  disconnected: 'Afterbell was disconnected',
  unsupported: 'This phone has no notification access',
};

/** Gives the reason while the listener receives nothing to count. */
const AccessNotice = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const status = useSelector(state => state.device.accessStatus);
  const actionsByStatus = {
    denied: [
      { label: 'Grant access', onPress: () => dispatch(openAccessSettings()) },
    ],
    disconnected: [
      {
        label: 'Fix in Settings',
        onPress: () => navigation.navigate('Settings'),
      },
    ],
  };
  return (
    status in TITLES && (
      <Banner
        testID="report-access"
        tone="warning"
        icon={BellOff}
        title={TITLES[status]}
        message="New notifications are not being counted."
        actions={actionsByStatus[status]}
      />
    )
  );
};

export default memo(AccessNotice);
