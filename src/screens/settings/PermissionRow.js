import { memo } from 'react';
import Button from '../../components/controls/Button';
import Pill from '../../components/feedback/Pill';
import ListRow from '../../components/layout/ListRow';

const PROBLEMS = {
  denied: 'Not allowed',
  blocked: 'Blocked in system settings',
  disconnected: 'Allowed, but disconnected',
  unsupported: 'Not available on this phone',
};

/** `status` is a permission status or the listener's access status. */
const PermissionRow = ({ icon, title, purpose, status, onGrant, testID }) => {
  const isGranted = status === 'granted' || status === 'connected';
  const actionLabel = status === 'disconnected' ? 'Fix' : 'Allow';
  const action = status !== 'unsupported' && (
    <Button
      variant="link"
      label={actionLabel}
      aria-label={`${actionLabel} ${title}`}
      onPress={onGrant}
    />
  );
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={PROBLEMS[status] ?? purpose}
      trailing={isGranted ? <Pill tone="success" label="ON" /> : action}
      testID={testID}
    />
  );
};

export default memo(PermissionRow);
