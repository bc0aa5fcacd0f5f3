import type { Procedure } from '@/content/aircraft-schema';

/** Each aircraft's engine and power failure checklists are free. */
export function isFreeProcedure({ kind }: Procedure): boolean {
  return kind === 'engineFailure';
}
