import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** `contentRef` goes on the view, at the top of the scrolling content, that contains the fields. */
export function useScrollToField() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef(new Map<string, View | null>()).current;
  return {
    scrollRef,
    contentRef,
    createFieldRef: (key: string) => (view: View | null) =>
      void fieldViews.set(key, view),
    scrollToField(key: string) {
      if (contentRef.current) {
        fieldViews
          .get(key)
          ?.measureLayout(contentRef.current, (_x, y) =>
            scrollRef.current?.scrollTo({ y }),
          );
      }
    },
  };
}
