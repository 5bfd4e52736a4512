import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import Card from '../../components/layout/Card';
import ListRow from '../../components/layout/ListRow';
import createThemedStyles from '../../hooks/createThemedStyles';

const MIN_WIDTH = 132;

/** In a wrapping row, the cards stack when enlarged text needs the width. */
const ShortcutCard = ({ icon, title, subtitle, ...cardProps }) => {
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card style={[useStyles().card, { flexBasis }]} {...cardProps}>
      <ListRow icon={icon} title={title} subtitle={subtitle} />
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexGrow: 1, paddingVertical: spacing.md, paddingEnd: spacing.sm },
}));

export default memo(ShortcutCard);
