import type { IconSource } from '@/components/icon';
import type { Tone } from '@/theme/colors';

import type { DrillMode } from './drill-filters';

interface DrillModeAppearance {
  title: string;
  icon: IconSource;
  tone: Tone;
  emptyTitle: string;
  emptyMessage: string;
}

export const DRILL_MODES: Record<DrillMode, DrillModeAppearance> = {
  review: {
    title: 'Review',
    icon: 'brain',
    tone: 'warning',
    emptyTitle: 'Nothing due today',
    emptyMessage: "Questions come back here just before you'd forget them.",
  },
  missed: {
    title: 'Missed',
    icon: 'cross-mark',
    tone: 'danger',
    emptyTitle: 'No misses to fix',
    emptyMessage: 'A question you miss waits here until you get it right.',
  },
  bookmarked: {
    title: 'Bookmarked',
    icon: 'bookmark',
    tone: 'warning',
    emptyTitle: 'No bookmarks yet',
    emptyMessage: 'Tap the bookmark after you answer a question to keep it here.',
  },
  unseen: {
    title: 'Unseen',
    icon: 'sparkles',
    tone: 'violet',
    emptyTitle: "You've seen them all",
    emptyMessage: 'You have answered every question in this course.',
  },
  figures: {
    title: 'Figures',
    icon: 'framed-picture',
    tone: 'teal',
    emptyTitle: 'No figure questions',
    emptyMessage: 'This course has no questions with a figure.',
  },
};
