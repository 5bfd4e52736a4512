import { memo } from 'react';
import ListRow from '../layout/ListRow';
import Sheet from './Sheet';

/**
 * A sheet that closes when one of `items` is pressed. Each item holds the props
 * of a `ListRow`, and `children` follow the items.
 */
const Menu = ({ items, onClose, children, ...sheetProps }) => (
  <Sheet onClose={onClose} {...sheetProps}>
    {items.map(({ onPress, ...rowProps }) => (
      <ListRow
        key={rowProps.title}
        hasChevron={false}
        onPress={() => {
          onClose();
          onPress();
        }}
        {...rowProps}
      />
    ))}
    {children}
  </Sheet>
);

export default memo(Menu);
