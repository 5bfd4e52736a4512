import { memo } from 'react';
import DiscardGuard from '../../components/forms/DiscardGuard';
import Screen from '../../components/layout/Screen';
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
