import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setDigestEnabled } from '../../application/digest';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import SwitchRow from '../../components/controls/SwitchRow';
import RowWarning from './RowWarning';

/** The switch is on only if the digest is both chosen and permitted. */
const DigestRow = () => {
  const dispatch = useDispatch();
  const isEnabled = useSelector(state => state.settings.digestEnabled);
  const isPermitted = useSelector(
    state => state.device.permissions.notifications === 'granted',
  );
  const needsPermission = isEnabled && !isPermitted;
  const requestPermission = () =>
    dispatch(requestPermissionOrOpenSettings('notifications'));
  const setEnabled = value => dispatch(setDigestEnabled(value));
  return (
    <>
      <SwitchRow
        title="Daily digest"
        subtitle="Only when something is unread"
        isOn={isEnabled && isPermitted}
        onChange={needsPermission ? requestPermission : setEnabled}
        testID="settings-digest"
      />
      {needsPermission && (
        <RowWarning
          message="Afterbell is not allowed to send notifications, so it cannot remind you."
          actions={[
            { label: 'Allow notifications', onPress: requestPermission },
            { label: 'Keep off', onPress: () => setEnabled(false) },
          ]}
        />
      )}
    </>
  );
};

export default memo(DigestRow);
