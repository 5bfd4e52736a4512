import { PREVIEW_ROW_COUNT } from './listItems';

const GROUPS_TITLE = {
  key: 'groupsTitle',
  type: 'title',
  title: 'Group chats',
};

const COMPACT_ROW_COUNT = 2;

const createCard = ({ id, newRows, earlierRows }, rowLimit) => ({
  key: id,
  rows: newRows.concat(earlierRows),
  rowLimit,
});

/** `segment` is `contacts` or `unknown`. */
export const getSegmentGroups = (groups, segment) =>
  groups.filter(group => group.id.startsWith(segment));

/**
 * Returns the one-to-one chats of a segment's `groups`, then its group chats.
 * Read one-to-one chats are limited, so that unread group chats are in view.
 *
 * @returns {import('./listItems').Section[]}
 */
export function createTextSections(groups) {
  const directChats = groups.find(({ rows }) => !rows[0].isGroupChat);
  const groupChats = groups.find(({ rows }) => rows[0].isGroupChat);
  const sections = [];
  if (directChats) {
    const minRowLimit =
      groupChats?.newRows.length > 0 ? COMPACT_ROW_COUNT : PREVIEW_ROW_COUNT;
    const rowLimit = groupChats
      ? Math.max(directChats.newRows.length, minRowLimit)
      : Infinity;
    sections.push(createCard(directChats, rowLimit));
  }
  if (groupChats) {
    sections.push(GROUPS_TITLE, createCard(groupChats, Infinity));
  }
  return sections;
}
