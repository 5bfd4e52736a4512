import { memo } from 'react';
import ListRow from '../layout/ListRow';
import Sheet from './Sheet';

/** A sheet that closes on a choice. Each item holds the props of a `ListRow`. */
const Menu = ({ items, onClose, ...sheetProps }) => (
  <Sheet onClose={onClose} {...sheetProps}>
    {items.map(({ onPress, ...rowProps }) => (
      <ListRow
        key={rowProps.title}
        trailing={null}
        onPress={() => {
          onClose();
          onPress();
        }}
        {...rowProps}
      />
    ))}
  </Sheet>
);

export default memo(Menu);
