import { useRef, useState } from 'react';

/** Tracks the page of a horizontal `ScrollView` that takes `scrollViewProps`. */
export default function usePager() {
  const ref = useRef(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  return {
    pageIndex,
    isMeasured: pageWidth > 0,
    getPageProps: index => ({
      width: pageWidth,
      isCurrent: index === pageIndex,
    }),
    showNextPage() {
      setPageIndex(pageIndex + 1);
      ref.current.scrollTo({ x: (pageIndex + 1) * pageWidth, animated: false });
    },
    scrollViewProps: {
      ref,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => setPageWidth(nativeEvent.layout.width),
      onScroll: ({ nativeEvent }) =>
        setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth)),
    },
  };
}
