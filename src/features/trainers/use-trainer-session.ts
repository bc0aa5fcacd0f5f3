import { useState } from 'react';

import { createId } from '@/utils/create-id';

export interface TrainerSession {
  /** Seeds the problems and keys the session's component. */
  id: string;
  startedAt: Date;
  restart(): void;
}

function createSession(): Omit<TrainerSession, 'restart'> {
  return { id: createId(), startedAt: new Date() };
}

export function useTrainerSession(): TrainerSession {
  const [session, setSession] = useState(createSession);
  return { ...session, restart: () => setSession(createSession()) };
}
