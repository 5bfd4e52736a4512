import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { memo, useState } from 'react';
import Dialog from '../overlays/Dialog';

/** Asks for confirmation before the screen is left while `hasChanges` is true. */
const DiscardGuard = ({ hasChanges }) => {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaveAction(data.action));

  return (
    leaveAction && (
      <Dialog
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    )
  );
};

export default memo(DiscardGuard);
