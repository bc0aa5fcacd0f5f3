import { useCallback, useState } from 'react';

/** Returns a function that passes an asynchronous failure to the nearest error boundary. */
export function useErrorBoundary(): (error: unknown) => void {
  const [, setState] = useState<never>();
  return useCallback((error) => {
    setState(() => {
      throw error;
    });
  }, []);
}
