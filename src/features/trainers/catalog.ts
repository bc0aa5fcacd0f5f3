import type { Citation } from '@/content/study-schema';
import type { Tone } from '@/theme/colors';

export type TrainerId = 'hold' | 'vor' | 'arc' | 'gps' | 'readbacks';

interface Trainer {
  title: string;
  caption: string;
  tone: Tone;
  source: Citation;
}

export const TRAINERS: Record<TrainerId, Trainer> = {
  gps: {
    title: 'GPS approach',
    caption: 'Load it and fly it',
    tone: 'magenta',
    source: { doc: 'AIM', locator: '1-1-17', keyTerms: ['CDI sensitivity'] },
  },
  readbacks: {
    title: 'Readbacks',
    caption: 'Answer ATC',
    tone: 'violet',
    source: { doc: 'AIM', locator: '4-4-7', keyTerms: ['Readback'] },
  },
  hold: {
    title: 'Holds',
    caption: 'Entries',
    tone: 'primary',
    source: { doc: 'AIM', locator: '5-3-8', keyTerms: ['Teardrop Procedure'] },
  },
  vor: {
    title: 'VOR',
    caption: 'Radials',
    tone: 'teal',
    source: { doc: 'FAA-H-8083-15B', locator: '9-11', keyTerms: ['radial'] },
  },
  arc: {
    title: 'DME arc',
    caption: 'Turn, twist',
    tone: 'streak',
    source: { doc: 'FAA-H-8083-15B', locator: '9-17', keyTerms: ['DME Arc'] },
  },
};
