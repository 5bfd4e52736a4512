import { useEffect, useState } from 'react';

const GAP_DURATION_MS = 500;

/**
 * Keeps the position of a removed label empty for a moment, so that the second
 * tap of a double tap does not remove the next one. Returns one
 * `{label, isRemoved, removeItem}` per position.
 */
export default function useRemovalGaps(labels, onRemove) {
  const [snapshot, setSnapshot] = useState(null);

  useEffect(() => {
    const timeout =
      snapshot && setTimeout(() => setSnapshot(null), GAP_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [snapshot]);

  const filterRemaining = items => items.filter(item => !item.isRemoved);
  const items =
    snapshot && filterRemaining(snapshot).length === labels.length
      ? snapshot
      : labels.map(label => ({ label, isRemoved: false }));

  return items.map(item => ({
    ...item,
    removeItem() {
      setSnapshot(
        items.map(other =>
          other === item ? { ...item, isRemoved: true } : other,
        ),
      );
      onRemove(filterRemaining(items).indexOf(item));
    },
  }));
}
