import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { DateField } from '@/components/date-field';
import { ListGroup } from '@/components/list-group';
import { Notice } from '@/components/notice';
import { showSaveError } from '@/components/show-save-error';
import { SwitchRow } from '@/components/switch-row';
import { useRecordWriter } from '@/sync';

import {
  type ReminderPreferences,
  reminderPreferences,
  useReminderPreferences,
} from '../reminder-preferences';
import { useNotificationPermission } from '../use-notification-permission';

const REMINDER_ROWS = [
  {
    name: 'daily',
    label: 'Daily reminder',
    description: 'Keep your streak going',
    icon: 'alarm-clock',
    tone: 'streak',
  },
  {
    name: 'homework',
    label: 'Homework',
    description: 'When it is assigned or due',
    icon: 'school',
    tone: 'violet',
  },
  {
    name: 'friends',
    label: 'Friends',
    description: 'When a pilot adds you',
    icon: 'handshake',
    tone: 'teal',
  },
] as const;

export function ReminderSettings(): ReactElement | null {
  const preferences = useReminderPreferences();
  const writer = useRecordWriter(reminderPreferences);
  const { permission, requestPermission } = useNotificationPermission();
  if (!preferences) return null;

  function savePreferences(changes: Partial<ReminderPreferences>): void {
    writer.save('me', changes).catch(showSaveError);
  }

  const hasReminders = REMINDER_ROWS.some(({ name }) => preferences[name]);
  return (
    <>
      {hasReminders && permission === 'denied' && (
        <Notice
          tone="warning"
          title="Notifications are off"
          message="Turn them on for Runup to get these. Homework still shows on your path."
          action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
        />
      )}
      {hasReminders && permission === 'undetermined' && (
        <Notice
          message="Allow notifications to get these reminders."
          action={{ label: 'Allow', onPress: requestPermission }}
        />
      )}
      <ListGroup>
        {REMINDER_ROWS.map(({ name, ...rowProps }) => (
          <View key={name}>
            <SwitchRow
              {...rowProps}
              variant="plain"
              value={preferences[name]}
              onChange={(isEnabled) => {
                savePreferences({ [name]: isEnabled });
                if (isEnabled && permission !== 'granted') requestPermission();
              }}
            />
            {name === 'daily' && preferences.daily && (
              <View className="px-3 pb-3">
                <DateField
                  label="Remind me at"
                  mode="time"
                  value={preferences.time}
                  onChange={(time) => savePreferences({ time })}
                />
              </View>
            )}
          </View>
        ))}
      </ListGroup>
    </>
  );
}
