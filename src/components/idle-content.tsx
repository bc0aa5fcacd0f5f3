import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts its children once the screen is focused and the JavaScript thread is idle. Use it for
 * components that render nothing and load the data of the screens that this one leads to.
 */
export function IdleContent({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    if (!isFocused || isMounted) return;
    const callbackId = requestIdleCallback(() => startTransition(() => setIsMounted(true)));
    return () => cancelIdleCallback(callbackId);
  }, [isFocused, isMounted]);

  return isMounted ? children : null;
}
