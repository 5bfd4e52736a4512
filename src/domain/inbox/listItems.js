const PREVIEW_ROW_COUNT = 3;

const createRowItem = row => ({ type: 'row', key: `row:${row.key}`, row });

/** Marks the ends of `items`, which are drawn as one card. */
const markCardEnds = items =>
  items.map((item, index) => ({
    ...item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));

/** Returns the first `maxRowCount` rows of `groups`, without headers. */
export const buildRowItems = (groups, maxRowCount) =>
  groups.flatMap(group =>
    markCardEnds(group.rows.slice(0, maxRowCount).map(createRowItem)),
  );

/**
 * Returns `header`, `row` and `more` items, and stops after `maxRowCount` rows.
 * `getLayout(packageName)` is `collapsed`, `preview` or `full`.
 */
export function buildGroupItems(groups, maxRowCount, getLayout) {
  const cards = [];
  let remainingCount = maxRowCount;
  for (const group of groups) {
    if (remainingCount <= 0) {
      break;
    }
    const { packageName } = group;
    const layout = getLayout(packageName);
    const rowLimits = {
      collapsed: 0,
      preview: PREVIEW_ROW_COUNT,
      full: remainingCount,
    };
    const rows = group.rows.slice(0, rowLimits[layout]);
    const hiddenCount = group.rows.length - rows.length;
    const isCollapsed = layout === 'collapsed';
    const items = [
      { type: 'header', key: `header:${packageName}`, group, isCollapsed },
      ...rows.map(createRowItem),
    ];
    if (layout === 'preview' && hiddenCount > 0) {
      items.push({
        type: 'more',
        key: `more:${packageName}`,
        group,
        hiddenCount,
      });
    }
    cards.push(markCardEnds(items));
    remainingCount -= rows.length;
  }
  return cards.flat();
}
