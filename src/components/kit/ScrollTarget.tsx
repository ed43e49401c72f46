import { createContext, use, useEffect, useState, type RefObject } from 'react';
import {
  View,
  type LayoutRectangle,
  type ScrollView,
  type ViewProps,
} from 'react-native';

export const Scroller = createContext<RefObject<ScrollView | null>>({
  current: null,
});

type Props = ViewProps & { active: boolean; animated: boolean };

/** A direct child of `Screen` that is scrolled to the top when it becomes active. */
export function ScrollTarget({ active, animated, ...view }: Props) {
  const scroller = use(Scroller);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    if (active && layout) scroller.current?.scrollTo({ y: layout.y, animated });
  }, [active, animated, layout, scroller]);

  return (
    <View
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      {...view}
    />
  );
}
