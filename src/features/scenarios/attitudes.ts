import type { HazardousAttitude } from '@/content/scenario-schema';

/** The thoughts and antidotes are quoted from FAA-H-8083-25C, page 2-5, since tests ask for them. */
export const ATTITUDES: Record<
  HazardousAttitude,
  { name: string; thought: string; antidote: string }
> = {
  'anti-authority': {
    name: 'Anti-authority',
    thought: 'Don’t tell me.',
    antidote: 'Follow the rules. They are usually right.',
  },
  impulsivity: {
    name: 'Impulsivity',
    thought: 'Do it quickly.',
    antidote: 'Not so fast. Think first.',
  },
  invulnerability: {
    name: 'Invulnerability',
    thought: 'It won’t happen to me.',
    antidote: 'It could happen to me.',
  },
  macho: { name: 'Macho', thought: 'I can do it.', antidote: 'Taking chances is foolish.' },
  resignation: {
    name: 'Resignation',
    thought: 'What’s the use?',
    antidote: 'I’m not helpless. I can make a difference.',
  },
};
