import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import Subtitle from '../../components/typography/Subtitle';
import createThemedStyles from '../../hooks/createThemedStyles';

const MIN_WIDTH = 88;

/** In a wrapping row, the cards stack when enlarged text needs the width. */
const ShortcutCard = ({ icon, title, subtitle, ...cardProps }) => {
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card
      aria-label={`${title}, ${subtitle}`}
      style={[styles.card, { flexBasis }]}
      {...cardProps}
    >
      <Icon icon={icon} color="link" size={22} style={styles.icon} />
      <AppText variant="strong">{title}</AppText>
      <Subtitle text={subtitle} />
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flexGrow: 1,
    gap: 0,
    padding: 10,
    paddingStart: spacing.md,
    paddingEnd: 0,
  },
  icon: { marginBottom: 2 },
}));

export default memo(ShortcutCard);
