import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Tells whether a scrolling body has more to show above or below. */
export function useScrollEdges() {
  const measures = useRef({ offset: 0, viewport: Infinity, content: 0 });
  const [moreAbove, setMoreAbove] = useState(false);
  const [moreBelow, setMoreBelow] = useState(false);

  function measure(change: Partial<typeof measures.current>) {
    const { offset, viewport, content } = Object.assign(
      measures.current,
      change,
    );
    setMoreAbove(offset > 1);
    setMoreBelow(content - viewport - offset > 1);
  }

  const listeners = {
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) =>
      measure({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) =>
      measure({ viewport: nativeEvent.layout.height }),
    onContentSizeChange: (_, content) => measure({ content }),
  } satisfies ScrollViewProps;

  return { moreAbove, moreBelow, listeners };
}
