import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';

/** Renders nothing without `text`. `color` applies to the icon and the text. */
const DetailLine = ({ icon, text, color }) => {
  const styles = useStyles();
  return text ? (
    <View style={styles.line}>
      <Icon icon={icon} color={color ?? 'link'} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  ) : null;
};

const useStyles = createThemedStyles(({ spacing }) => ({
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flexShrink: 1, fontWeight: '400' },
}));

export default memo(DetailLine);
