import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../../components/controls/Button';
import AppText from '../../../components/typography/AppText';
import { joinParts } from '../../../domain/formatList';
import { hasPlace } from '../../../domain/meetUp/meetUpDraft';
import {
  formatCoordinates,
  hasCoordinates,
} from '../../../domain/places/coordinates';
import createThemedStyles from '../../../hooks/createThemedStyles';

function formatPinStatus(draft, isMapShown) {
  if (hasCoordinates(draft)) {
    return isMapShown
      ? 'Tap the map to move the pin.'
      : `Pin at ${formatCoordinates(draft)}`;
  }
  const sentences = [
    hasPlace(draft) &&
      'With no pin, friends get a link that searches for the name.',
    isMapShown && 'Tap the map to drop a pin.',
  ];
  return joinParts(sentences, ' ');
}

const PinStatus = ({ draft, isMapShown, onRemovePin }) => {
  const styles = useStyles();
  const text = formatPinStatus(draft, isMapShown);
  return text ? (
    <View style={styles.row}>
      <AppText variant="caption" color="muted" style={styles.text}>
        {text}
      </AppText>
      {hasCoordinates(draft) && (
        <Button
          variant="link"
          label="Remove pin"
          onPress={onRemovePin}
          style={styles.button}
        />
      )}
    </View>
  ) : null;
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  button: { marginEnd: -spacing.md, marginVertical: -spacing.md },
}));

export default memo(PinStatus);
