import { useEffect } from 'react';

import { useToday } from '@/utils/use-today';

import { summarizeLogbook } from '../summarize-logbook';
import { useLogbook } from '../use-logbook';

/** Fills the summary's cache before the logbook opens. */
export function LogbookPreloader(): null {
  const logbook = useLogbook();
  const today = useToday();
  useEffect(() => {
    if (logbook) summarizeLogbook(logbook, today);
  }, [logbook, today]);
  return null;
}
