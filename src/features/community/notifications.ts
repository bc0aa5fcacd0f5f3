import type { Schemas } from '@/api/schemas';
import type { ColorIconName } from '@/components/color-icon';
import type { LocalNotification } from '@/services/notifications';
import type { Tone } from '@/theme/colors';

/** Limits the burst after a sign-in or a long time offline. */
const MAX_ALERT_COUNT = 3;

export type InboxNotification = Schemas['InboxNotification'] & { id: string };

interface NotificationStyle {
  /** Follows the actor's name. */
  action: string;
  /** Shown when the notification has no subject. */
  detail?: string;
  icon: ColorIconName;
  tone: Tone;
  /** The reminder setting that silences its alert. A change of access to a student's data has none. */
  preference?: 'friends' | 'homework';
}

const STYLES: Record<Schemas['NotificationKind'], NotificationStyle> = {
  friendAdded: {
    action: 'added you as a friend',
    detail: 'See their pilot card',
    icon: 'handshake',
    tone: 'success',
    preference: 'friends',
  },
  instructorLinked: {
    action: 'added you as a student',
    detail: 'They can see your study progress',
    icon: 'school',
    tone: 'violet',
  },
  instructorUnlinked: {
    action: 'removed you from their roster',
    detail: 'They no longer see your progress',
    icon: 'broken-chain',
    tone: 'neutral',
  },
  studentUnlinked: {
    action: 'left your roster',
    detail: 'You no longer see their progress',
    icon: 'broken-chain',
    tone: 'neutral',
  },
  homeworkAssigned: {
    action: 'assigned homework',
    icon: 'memo',
    tone: 'primary',
    preference: 'homework',
  },
  homeworkChanged: {
    action: 'changed your homework',
    icon: 'pencil',
    tone: 'warning',
    preference: 'homework',
  },
  homeworkWithdrawn: {
    action: 'withdrew homework',
    icon: 'wastebasket',
    tone: 'neutral',
    preference: 'homework',
  },
  homeworkCompleted: {
    action: 'finished homework',
    icon: 'check-mark-button',
    tone: 'success',
    preference: 'homework',
  },
};

export function describeNotification({ kind, actorName, subjectTitle }: InboxNotification): {
  title: string;
  body: string;
  icon: ColorIconName;
  tone: Tone;
} {
  const { action, detail = '', icon, tone } = STYLES[kind];
  return { title: `${actorName} ${action}`, body: subjectTitle ?? detail, icon, tone };
}

/** The deep link path, shared by the inbox and the alerts. */
export function getNotificationPath({ kind, actorId, subjectId }: InboxNotification): string {
  switch (kind) {
    case 'friendAdded':
      return `pilot-card?userId=${actorId}`;
    case 'homeworkAssigned':
    case 'homeworkChanged':
      return `homework?homeworkId=${subjectId}`;
    case 'homeworkCompleted':
      return `assignment?assignmentId=${encodeURIComponent(subjectId ?? '')}`;
    case 'studentUnlinked':
      return 'roster';
    default:
      return 'my-instructors';
  }
}

/** Drops the kinds that a newer server sends and this version cannot show. */
export function sortNewestFirst(rows: readonly InboxNotification[]): InboxNotification[] {
  return rows
    .filter(({ kind }) => kind in STYLES)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** Returns the notifications after `instant`, newest first, or all of them without one. */
export function listNewerThan(
  rows: readonly InboxNotification[],
  instant: string | null | undefined,
): InboxNotification[] {
  const instantMs = instant ? Date.parse(instant) : -Infinity;
  return sortNewestFirst(rows).filter(({ createdAt }) => Date.parse(createdAt) > instantMs);
}

export function planAlerts(
  newestFirst: readonly InboxNotification[],
  preferences: { friends: boolean; homework: boolean },
): LocalNotification[] {
  return newestFirst
    .filter(({ kind }) => {
      const { preference } = STYLES[kind];
      return preference === undefined || preferences[preference];
    })
    .slice(0, MAX_ALERT_COUNT)
    .map((notification) => {
      const { title, body } = describeNotification(notification);
      return {
        id: `inbox-${notification.id}`,
        title,
        body,
        url: `runup://${getNotificationPath(notification)}`,
        trigger: { type: 'now' },
      };
    });
}
