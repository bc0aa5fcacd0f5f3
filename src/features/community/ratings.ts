import type { Schemas } from '@/api/schemas';

export const RATING_LABELS: Record<Schemas['PilotRating'], string> = {
  student: 'Student',
  sport: 'Sport',
  private: 'Private',
  instrument: 'Instrument',
  commercial: 'Commercial',
  multiengine: 'Multiengine',
  helicopter: 'Helicopter',
  cfi: 'CFI',
  cfii: 'CFII',
  atp: 'ATP',
  remote: 'Remote pilot',
};

export const RATINGS = Object.keys(RATING_LABELS) as Schemas['PilotRating'][];
