import { memo } from 'react';
import { formatNumber } from '../../../domain/formatCount';
import createThemedStyles from '../../../hooks/createThemedStyles';
import Button from '../../controls/Button';
import SectionTitle from '../../typography/SectionTitle';

/**
 * Draws a `ListItem` that is not a row. `components` maps the screen's own item
 * types to components that take `{section, actions}`.
 */
const SectionItem = ({ type, section, actions, components }) => {
  const styles = useStyles();
  if (type === 'title') {
    return <SectionTitle title={section.title} style={styles.title} />;
  }
  if (type === 'more') {
    const hiddenCount = section.rows.length - section.rowLimit;
    return (
      <Button
        variant="link"
        label={`Show ${formatNumber(hiddenCount)} more`}
        onPress={() => actions.setRowLimit(section, Infinity)}
      />
    );
  }
  const Component = components[type];
  return <Component section={section} actions={actions} />;
};

const useStyles = createThemedStyles(({ spacing }) => ({
  title: { paddingTop: spacing.xs, paddingBottom: spacing.md },
}));

export default memo(SectionItem);
