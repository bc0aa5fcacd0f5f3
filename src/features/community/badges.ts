import type { Schemas } from '@/api/schemas';
import type { ColorIconName } from '@/components/color-icon';
import type { Tone } from '@/theme/colors';

export type BadgeId = Schemas['PilotBadge'];

export interface Badge {
  title: string;
  requirement: string;
  shape: 'wings' | 'shield' | 'hexagon' | 'rosette';
  tone: Tone;
  icon?: ColorIconName;
  /** Drawn in the centre, or on a ribbon under `icon`. */
  mark?: string;
}

export const BADGES: Record<BadgeId, Badge> = {
  stateFirst: {
    title: 'State leader',
    requirement: 'Hold first place in your state',
    shape: 'wings',
    tone: 'warning',
    mark: '1',
  },
  stateSecond: {
    title: 'Second in state',
    requirement: 'Hold second place in your state',
    shape: 'wings',
    tone: 'neutral',
    mark: '2',
  },
  stateThird: {
    title: 'Third in state',
    requirement: 'Hold third place in your state',
    shape: 'wings',
    tone: 'streak',
    mark: '3',
  },
  stateTopFive: {
    title: 'State top 5',
    requirement: 'Hold a place in your state’s top 5',
    shape: 'wings',
    tone: 'primary',
    icon: 'star',
  },
  weeklyTopFive: {
    title: 'Weekly top 5',
    requirement: 'Finish last week in your state’s top 5',
    shape: 'wings',
    tone: 'teal',
    icon: 'trophy',
  },
  firstLesson: {
    title: 'Wheels up',
    requirement: 'Finish a lesson',
    shape: 'shield',
    tone: 'primary',
    icon: 'small-airplane',
  },
  unitCheckride: {
    title: 'Signed off',
    requirement: 'Pass a unit checkride',
    shape: 'shield',
    tone: 'success',
    icon: 'clipboard',
  },
  knowledgeTest: {
    title: 'Test ready',
    requirement: 'Pass a timed knowledge test',
    shape: 'shield',
    tone: 'violet',
    icon: 'bullseye',
  },
  streak7: {
    title: 'Week streak',
    requirement: 'Reach a 7-day streak',
    shape: 'rosette',
    tone: 'streak',
    icon: 'fire',
    mark: '7',
  },
  streak30: {
    title: 'Month streak',
    requirement: 'Reach a 30-day streak',
    shape: 'rosette',
    tone: 'danger',
    icon: 'fire',
    mark: '30',
  },
  streak100: {
    title: '100-day streak',
    requirement: 'Reach a 100-day streak',
    shape: 'rosette',
    tone: 'magenta',
    icon: 'fire',
    mark: '100',
  },
  xp1000: {
    title: 'Climbing',
    requirement: 'Earn 1,000 XP',
    shape: 'hexagon',
    tone: 'teal',
    icon: 'high-voltage',
    mark: '1K',
  },
  xp10000: {
    title: 'Cruising',
    requirement: 'Earn 10,000 XP',
    shape: 'hexagon',
    tone: 'primary',
    icon: 'high-voltage',
    mark: '10K',
  },
  xp50000: {
    title: 'Flight levels',
    requirement: 'Earn 50,000 XP',
    shape: 'hexagon',
    tone: 'violet',
    icon: 'high-voltage',
    mark: '50K',
  },
};

export const BADGE_IDS = Object.keys(BADGES) as BadgeId[];

/** The badges of ranks 1, 2 and 3. */
export const PODIUM_BADGES = [BADGES.stateFirst, BADGES.stateSecond, BADGES.stateThird];
