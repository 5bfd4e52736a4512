import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import Subtitle from '../typography/Subtitle';

/** `leading` is an element before the title. */
const SheetTitle = ({ title, subtitle, leading }) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.titles}>
        <AppText
          role="heading"
          aria-level={2}
          variant="subheading"
          numberOfLines={2}
        >
          {title}
        </AppText>
        <Subtitle text={subtitle} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  titles: { flexShrink: 1 },
}));

export default memo(SheetTitle);
