import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import Banner from '../../components/feedback/Banner';
import { selectNeedsPermissionNotice } from '../../store/selectors/focus';
import { permissionNoticeDismissed } from '../../store/settingsSlice';

const PermissionNotice = () => {
  const dispatch = useDispatch();
  if (!useSelector(selectNeedsPermissionNotice)) {
    return null;
  }
  return (
    <Banner
      testID="focus-permission-notice"
      icon={BellOff}
      title="Afterbell cannot notify you"
      message="Focus still works, but there is no indicator while it is on and no notification when it ends."
      actions={[
        {
          label: 'Allow notifications',
          onPress: () =>
            dispatch(requestPermissionOrOpenSettings('notifications')),
        },
        {
          label: 'Dismiss',
          onPress: () => dispatch(permissionNoticeDismissed()),
        },
      ]}
    />
  );
};

export default memo(PermissionNotice);
