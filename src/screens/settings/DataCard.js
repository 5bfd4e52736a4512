import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { deleteAllData } from '../../application/deleteAllData';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import Dialog from '../../components/overlays/Dialog';
import AppText from '../../components/typography/AppText';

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
