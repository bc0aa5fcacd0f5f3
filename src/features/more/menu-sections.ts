import type { ColorIconName } from '@/components/color-icon';
import type { Tone } from '@/theme/colors';

type MenuRoute =
  | 'Scenarios'
  | 'RegulationsGame'
  | 'Maneuvers'
  | 'SpinAwareness'
  | 'Countdown'
  | 'MockOral'
  | 'Bot'
  | 'Library'
  | 'Logbook'
  | 'E6b'
  | 'Approaches'
  | 'Weather'
  | 'Roster'
  | 'MyInstructors'
  | 'Friends'
  | 'Leaderboard'
  | 'Subscription'
  | 'Settings';

export interface MenuItem {
  route: MenuRoute;
  title: string;
  subtitle: string;
  icon: ColorIconName;
  tone: Tone;
}

export const ROSTER_ITEM: MenuItem = {
  route: 'Roster',
  title: 'Instructor portal',
  subtitle: 'Your students and their homework',
  icon: 'school',
  tone: 'violet',
};

export const FEATURED_ITEMS: MenuItem[] = [
  {
    route: 'Logbook',
    title: 'Logbook',
    subtitle: 'Hours and currency',
    icon: 'notebook-with-decorative-cover',
    tone: 'violet',
  },
  { route: 'E6b', title: 'E6B', subtitle: 'Shows the math', icon: 'abacus', tone: 'teal' },
  {
    route: 'Library',
    title: 'Library',
    subtitle: 'Handbooks and rules',
    icon: 'books',
    tone: 'primary',
  },
  {
    route: 'Bot',
    title: 'Study bot',
    subtitle: 'Answers with sources',
    icon: 'speech-balloon',
    tone: 'magenta',
  },
];

export const MENU_SECTIONS: { title: string; items: MenuItem[] }[] = [
  {
    title: 'Checkride',
    items: [
      {
        route: 'Countdown',
        title: 'Checkride countdown',
        subtitle: 'Your date and daily goal',
        icon: 'spiral-calendar',
        tone: 'primary',
      },
      {
        route: 'MockOral',
        title: 'Mock oral',
        subtitle: 'Answer out loud',
        icon: 'studio-microphone',
        tone: 'violet',
      },
      {
        route: 'Maneuvers',
        title: 'Maneuvers',
        subtitle: 'Standards and animations',
        icon: 'small-airplane',
        tone: 'magenta',
      },
    ],
  },
  {
    title: 'Train',
    items: [
      {
        route: 'RegulationsGame',
        title: 'Daily regulations game',
        subtitle: 'Legal or not?',
        icon: 'balance-scale',
        tone: 'warning',
      },
      {
        route: 'Scenarios',
        title: 'Decision scenarios',
        subtitle: 'One choice at a time',
        icon: 'thinking-face',
        tone: 'streak',
      },
      {
        route: 'Approaches',
        title: 'Approaches',
        subtitle: 'Walkthroughs, trainers and readbacks',
        icon: 'airplane-arrival',
        tone: 'primary',
      },
      {
        route: 'SpinAwareness',
        title: 'Spin awareness',
        subtitle: 'Entry to recovery',
        icon: 'cyclone',
        tone: 'teal',
      },
      {
        route: 'Weather',
        title: 'Weather',
        subtitle: 'Reports in plain words',
        icon: 'sun-behind-rain-cloud',
        tone: 'teal',
      },
    ],
  },
  {
    title: 'People',
    items: [
      {
        route: 'Leaderboard',
        title: 'Leaderboard',
        subtitle: 'Your state and your friends',
        icon: 'trophy',
        tone: 'warning',
      },
      {
        route: 'Friends',
        title: 'Friends',
        subtitle: 'Study together',
        icon: 'handshake',
        tone: 'success',
      },
      {
        route: 'MyInstructors',
        title: 'My instructors',
        subtitle: 'Your student code and homework',
        icon: 'school',
        tone: 'violet',
      },
    ],
  },
  {
    title: 'Account',
    items: [
      {
        route: 'Subscription',
        title: 'Subscription',
        subtitle: 'Your plan and streak-savers',
        icon: 'crown',
        tone: 'warning',
      },
      {
        route: 'Settings',
        title: 'Settings',
        subtitle: 'Language, reminders and your data',
        icon: 'gear',
        tone: 'neutral',
      },
    ],
  },
];
