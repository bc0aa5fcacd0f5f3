import type { Tone } from '@/theme/colors';

export type TrainerId = 'hold' | 'vor' | 'arc' | 'gps' | 'readbacks';

interface Trainer {
  title: string;
  caption: string;
  tone: Tone;
  source: { doc: string; locator: string };
}

export const TRAINERS: Record<TrainerId, Trainer> = {
  gps: {
    title: 'GPS approach',
    caption: 'Load it and fly it',
    tone: 'magenta',
    source: { doc: 'AIM', locator: '1-1-17' },
  },
  readbacks: {
    title: 'Readbacks',
    caption: 'Answer ATC',
    tone: 'violet',
    source: { doc: 'AIM', locator: '4-4-7' },
  },
  hold: {
    title: 'Holds',
    caption: 'Entries',
    tone: 'primary',
    source: { doc: 'AIM', locator: '5-3-8' },
  },
  vor: {
    title: 'VOR',
    caption: 'Radials',
    tone: 'teal',
    source: { doc: 'FAA-H-8083-15B', locator: '9-11' },
  },
  arc: {
    title: 'DME arc',
    caption: 'Turn, twist',
    tone: 'streak',
    source: { doc: 'FAA-H-8083-15B', locator: '9-17' },
  },
};
