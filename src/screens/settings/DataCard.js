import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { deleteAllData } from '../../application/deleteAllData';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';

const DataCard = () => {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = () => {
    setIsConfirming(false);
    dispatch(deleteAllData());
  };
  return (
    <Card title="Your data">
      <AppText color="secondary">
        Everything stays on this phone. There is no account and no backup.
      </AppText>
      <Button
        variant="secondary"
        color="error"
        icon={Trash}
        label="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title="Delete all data?"
          message="Your inbox, texts, reports, rules, Meet Ups and settings will be deleted. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};

export default memo(DataCard);
