import { createContext, useContext, useLayoutEffect } from 'react';
import { create } from 'zustand';

interface QueueEntry {
  id: string;
  parentId: string | undefined;
}

/** The ID of the modal that contains the component, or `undefined` outside of any. */
export const ParentModalContext = createContext<string | undefined>(undefined);

const useModalStore = create<{ queue: QueueEntry[] }>(() => ({ queue: [] }));

/** Returns the ID of the modal that is presented over the calling component, if there is one. */
export function usePresentedModalId(): string | undefined {
  const parentId = useContext(ParentModalContext);
  return useModalStore(({ queue }) => queue.find((entry) => entry.parentId === parentId)?.id);
}

/**
 * Queues the modal `id` and returns whether it may be presented. An iOS view controller presents
 * one modal at a time and drops a second, so modals with the same parent are presented in sequence.
 */
export function useModalQueue(id: string): boolean {
  const parentId = useContext(ParentModalContext);
  useLayoutEffect(() => {
    useModalStore.setState(({ queue }) => ({ queue: [...queue, { id, parentId }] }));
    return () =>
      useModalStore.setState(({ queue }) => ({ queue: queue.filter((entry) => entry.id !== id) }));
  }, [id, parentId]);
  return usePresentedModalId() === id;
}
