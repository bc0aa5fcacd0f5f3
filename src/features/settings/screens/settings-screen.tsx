import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { DeferredContent } from '@/components/deferred-content';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { useSyncStatus } from '@/sync';
import type { ScreenProps } from '@/utils/navigation-types';

import { ExportRow } from '../components/export-row';
import { ProfileSettings } from '../components/profile-settings';
import { ReminderSettings } from '../components/reminder-settings';
import { SignOutButton } from '../components/sign-out-button';
import { describeSync } from '../describe-sync';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const isOnline = useIsOnline();
  const syncSummary = describeSync({ ...useSyncStatus(), isOnline });

  return (
    <Screen title="Settings">
      <ProfileSettings />
      <SectionLabel title="Reminders" />
      <ReminderSettings />
      <SectionLabel title="Your data" />
      <DeferredContent>
        <ListGroup>
          <ListRow
            variant="plain"
            icon="satellite-antenna"
            tone={syncSummary.tone}
            title="Sync status"
            subtitle={syncSummary.title}
            onPress={() => navigation.navigate('SyncStatus')}
          />
          <ExportRow variant="plain" />
          <ListRow
            variant="plain"
            icon="books"
            tone="primary"
            title="About Runup"
            subtitle="Version and data editions"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <SignOutButton />
        <Button
          label="Delete account"
          variant="ghost"
          tone="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </DeferredContent>
    </Screen>
  );
}
