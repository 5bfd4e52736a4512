import { useLayoutEffect, useMemo, useRef } from 'react';
import {
  createListItems,
  insertRemovedItems,
  markCardBounds,
} from '../../../domain/inbox/listItems';

const ROW_PAGE_SIZE = 40;

/**
 * Returns the loaded `items` of `sections`, and `loadNextPage()`. During a
 * transition of `list`, `items` still has those that were removed.
 */
export default function useListItems(sections, list) {
  const { pageCount, rowLimitsBySection, transition, updateState } = list;
  const drawnItems = useRef([]);

  const page = useMemo(() => {
    const limitedSections = sections.map(section => ({
      ...section,
      rowLimit: rowLimitsBySection.get(section.key) ?? section.rowLimit,
    }));
    return createListItems(limitedSections, pageCount * ROW_PAGE_SIZE);
  }, [pageCount, rowLimitsBySection, sections]);

  const items = useMemo(
    () =>
      markCardBounds(
        transition
          ? insertRemovedItems(drawnItems.current, page.items)
          : page.items,
      ),
    [page, transition],
  );

  useLayoutEffect(() => {
    drawnItems.current = items;
  }, [items]);

  function loadNextPage() {
    if (page.hasNextPage) {
      updateState(() => ({ pageCount: pageCount + 1 }));
    }
  }

  return { items, hasNextPage: page.hasNextPage, loadNextPage };
}
