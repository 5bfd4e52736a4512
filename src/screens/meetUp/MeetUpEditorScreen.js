import { memo } from 'react';
import Screen from '../../components/layout/Screen';
import Dialog from '../../components/overlays/Dialog';
import FriendsCard from './FriendsCard';
import PlaceCard from './PlaceCard';
import SaveFooter from './SaveFooter';
import TitleCard from './TitleCard';
import useMeetUpEditor from './useMeetUpEditor';

const MeetUpEditorScreen = ({ route }) => {
  const meetUpId = route.params?.meetUpId;
  const editor = useMeetUpEditor(meetUpId);
  return (
    <Screen
      hasBackButton
      isScrollable
      scrollRef={editor.scrollRef}
      title={meetUpId ? 'Edit Meet Up' : 'New Meet Up'}
      footer={
        <SaveFooter
          status={editor.status}
          isLocating={editor.form.location.isLocating}
          onSave={editor.saveDraft}
        />
      }
    >
      <TitleCard form={editor.form} isInPast={editor.isInPast} />
      <PlaceCard form={editor.form} />
      <FriendsCard form={editor.form} />
      {editor.isConfirmingLeave && (
        <Dialog
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={editor.confirmLeave}
          onCancel={editor.cancelLeave}
        />
      )}
    </Screen>
  );
};

export default memo(MeetUpEditorScreen);
