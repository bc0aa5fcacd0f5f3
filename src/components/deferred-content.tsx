import { useDeferredValue, type ReactNode } from 'react';

/** False in a component's first render. React then renders it again in the background with true. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}

/** Mounts its children just after the first frame. Wrap what starts below the screen's lower edge. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstRender() ? children : null;
}

/** The first `initialCount` items in the first frame, and all of them just after it. */
export function useDeferredItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  return useIsAfterFirstRender() ? items : items.slice(0, initialCount);
}
