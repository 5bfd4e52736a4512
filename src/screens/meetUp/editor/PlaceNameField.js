import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import TextField from '../../../components/forms/TextField';

const PlaceNameField = ({ form: { draft, changeDraft }, error }) => (
  <TextField
    icon={MapPin}
    label="Place name"
    placeholder="What your friends call it"
    enterKeyHint="done"
    value={draft.placeName}
    error={error}
    onChangeText={placeName =>
      changeDraft({ placeName, isPlaceNameTyped: true })
    }
  />
);

export default memo(PlaceNameField);
