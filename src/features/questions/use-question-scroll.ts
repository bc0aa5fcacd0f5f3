import { type Ref, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref of a ScrollView that starts each question at its top. */
export function useQuestionScroll(questionIndex: number, scrollsToEnd = false): Ref<ScrollView> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (scrollsToEnd) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
    // A choice can start exactly at the lower edge, where nothing else shows that it is there.
    scrollRef.current?.flashScrollIndicators();
  }, [questionIndex, scrollsToEnd]);

  return scrollRef;
}
