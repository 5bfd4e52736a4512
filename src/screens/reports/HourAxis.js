import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/typography/AppText';

const LABELS_24_HOUR = ['00', '06', '12', '18', '24'];
const LABELS_12_HOUR = ['12 AM', '6 AM', '12 PM', '6 PM', '12 AM'];

const HourAxis = ({ is24Hour }) => (
  <View style={styles.axis}>
    {(is24Hour ? LABELS_24_HOUR : LABELS_12_HOUR).map(
      (label, index, labels) => (
        <AppText
          key={index}
          variant="small"
          color="muted"
          maxFontSizeMultiplier={1.2}
          style={[
            styles.label,
            index === 0 && styles.first,
            index === labels.length - 1 && styles.last,
          ]}
        >
          {label}
        </AppText>
      ),
    )}
  </View>
);

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'center' },
  label: { width: '25%', textAlign: 'center' },
  first: { position: 'absolute', left: 0, textAlign: 'left' },
  last: { position: 'absolute', right: 0, textAlign: 'right' },
});

export default memo(HourAxis);
