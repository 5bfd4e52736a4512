import { memo } from 'react';
import DiscardGuard from '../../components/forms/DiscardGuard';
import Screen from '../../components/layout/Screen';
import FriendsCard from './editor/FriendsCard';
import PlaceCard from './editor/PlaceCard';
import SaveFooter from './editor/SaveFooter';
import TitleCard from './editor/TitleCard';
import useMeetUpEditor from './editor/useMeetUpEditor';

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
          isLocating={editor.form.picker.location.isLocating}
          onSave={editor.saveDraft}
        />
      }
    >
      <TitleCard form={editor.form} isInPast={editor.isInPast} />
      <PlaceCard form={editor.form} />
      <FriendsCard form={editor.form} />
      <DiscardGuard hasChanges={editor.hasUnsavedChanges} />
    </Screen>
  );
};

export default memo(MeetUpEditorScreen);
