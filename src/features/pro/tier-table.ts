import type { ColorIconName } from '@/components/color-icon';

export const FREE_BOT_QUESTIONS_PER_DAY = 5;
export const FREE_AIRPORT_RADIUS_SM = 25;

export interface TierRow {
  icon: ColorIconName;
  label: string;
  /** What the free tier has of it; `undefined` for nothing. */
  free?: string;
  /** What Pro has of it; `undefined` for simply all of it. */
  pro?: string;
  /** The paywall's headline and sentence when this is what the user tapped. */
  headline: string;
  description: string;
}

/** Everything that Pro unlocks. Whatever is not here is free, and so is assigned homework. */
export const TIER_TABLE = {
  unlimitedBot: {
    icon: 'speech-balloon',
    label: 'Bot questions',
    free: `${FREE_BOT_QUESTIONS_PER_DAY} a day`,
    pro: 'No limit',
    headline: 'Ask as much as you like',
    description: `Free includes ${FREE_BOT_QUESTIONS_PER_DAY} bot questions a day. Pro has no daily limit.`,
  },
  everyAirport: {
    icon: 'airplane-arrival',
    label: 'Approaches',
    free: `Within ${FREE_AIRPORT_RADIUS_SM}\u00a0mi`,
    pro: 'Every airport',
    headline: 'Practice at every airport',
    description: `Free covers airports within ${FREE_AIRPORT_RADIUS_SM} miles of home. Pro opens the whole country.`,
  },
  allChecklists: {
    icon: 'clipboard',
    label: 'Emergency checklists',
    free: 'Engine failure',
    pro: 'All',
    headline: 'Every emergency checklist',
    description: 'Read, recall and fly every emergency and abnormal checklist, in every aircraft.',
  },
  allManeuvers: {
    icon: 'small-airplane',
    label: 'Maneuvers',
    free: 'Private',
    pro: 'All',
    headline: 'Every maneuver, animated',
    description: 'Free has the private maneuvers. Pro adds the rest, each with its standards.',
  },
  instrumentTrainers: {
    icon: 'compass',
    label: 'Hold, VOR and arc trainers',
    headline: 'Fly the instrument trainers',
    description: 'Practice holds, VOR tracking and DME arcs before you pay for them in the air.',
  },
  mockOral: {
    icon: 'studio-microphone',
    label: 'Spoken mock orals',
    headline: 'Rehearse your oral exam',
    description: 'The bot asks out loud, you answer, and you see what you left out.',
  },
  readiness: {
    icon: 'bar-chart',
    label: 'Readiness by ACS area',
    headline: 'Know when you are ready',
    description: 'See your readiness in each ACS area and drill the weakest one first.',
  },
  weatherCharts: {
    icon: 'sun-behind-rain-cloud',
    label: 'Live weather charts',
    headline: 'Study live weather charts',
    description: 'Learn to read the charts with the weather that is out there today.',
  },
  monthlySaver: {
    icon: 'shield',
    label: 'Free streak-saver',
    pro: '1 a month',
    headline: 'A streak-saver every month',
    description: 'Pro covers one missed day each month, so a busy day does not end your streak.',
  },
} satisfies Record<string, TierRow>;

export type ProFeature = keyof typeof TIER_TABLE;

/** `feature` can come from a deep link, so it may name nothing. */
export function findTierRow(feature: string | undefined): TierRow | undefined {
  return Object.entries(TIER_TABLE).find(([name]) => name === feature)?.[1];
}
