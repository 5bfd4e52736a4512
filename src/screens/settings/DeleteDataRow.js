import { memo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { deleteAllData } from '../../application/deleteAllData';
import ListRow from '../../components/layout/ListRow';
import Dialog from '../../components/overlays/Dialog';

const DeleteDataRow = () => {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = () => {
    setIsConfirming(false);
    dispatch(deleteAllData());
  };
  return (
    <>
      <ListRow
        aria-label="Delete all data"
        color="error"
        title="Delete all data"
        subtitle="It is stored only on this phone"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete all data?"
          message="Your inbox, texts, reports, rules, schedules, Meet Ups and settings will be deleted. There is no backup, so this cannot be undone."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default memo(DeleteDataRow);
