import type { MascotPose } from '@/components/mascot';
import type { RejectedItem } from '@/sync';
import type { Tone } from '@/theme/colors';
import { formatCalendarDate } from '@/utils/calendar-date';
import { formatCount } from '@/utils/format';
import { toKebabCase } from '@/utils/to-kebab-case';

interface SyncFacts {
  isOnline: boolean;
  error: unknown;
  pendingCount: number;
  rejectedItems: RejectedItem[];
}

interface SyncSummary {
  title: string;
  tone: Tone;
  pose: MascotPose;
}

/** Attempt kinds and collections whose names are not already the user's words. */
const SUBJECT_LABELS: Record<string, string> = {
  placement: 'Placement test',
  knowledge: 'Knowledge test',
  stage: 'Stage check',
  checklist: 'Checklist practice',
  game: 'Regulations game',
  oral: 'Mock oral',
  logEntries: 'Logbook',
  reminderPreferences: 'Reminders',
};

function formatSubject(name: string): string {
  const words = toKebabCase(name).replaceAll('-', ' ');
  return SUBJECT_LABELS[name] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

export function describeSync({
  isOnline,
  error,
  pendingCount,
  rejectedItems,
}: SyncFacts): SyncSummary {
  if (rejectedItems.length > 0) {
    return {
      title: `${formatCount(rejectedItems.length, 'change')} not saved`,
      tone: 'danger',
      pose: 'sad',
    };
  }
  const pendingTitle =
    pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : undefined;
  if (!isOnline)
    return { title: pendingTitle ?? 'You are offline', tone: 'primary', pose: 'offline' };
  if (error) return { title: 'Sync is not getting through', tone: 'warning', pose: 'thinking' };
  if (pendingTitle) return { title: pendingTitle, tone: 'primary', pose: 'reading' };
  return { title: 'Everything is synced', tone: 'success', pose: 'celebrate' };
}

export function describeRejectedItem({ item }: RejectedItem): string {
  if (item.type === 'attempt') {
    const { kind, localDate } = item.attempt;
    return `${formatSubject(kind)} on ${formatCalendarDate(localDate, 'MMM d')}`;
  }
  return `${formatSubject(item.edit.collection)}: ${item.edit.deleted ? 'a deletion' : 'an edit'}`;
}
