import { useCallback, useEffect } from 'react';

import type { Schemas } from '@/api/schemas';
import { useServices } from '@/services/services-context';
import { defineCollection, useAccount, useRecord, useRecordWriter } from '@/sync';
import { getDeviceTimeZone } from '@/utils/calendar-date';
import { useToday } from '@/utils/use-today';

export type Profile = Schemas['Profile'];

const profiles = defineCollection<Profile>('profile');
const PROFILE_ID = 'me';

export function useHasProfile(): boolean {
  return Boolean(useRecord(profiles, PROFILE_ID));
}

/** For screens after onboarding, where the profile always exists. */
export function useProfile(): Profile {
  const { userId } = useAccount();
  const profile = useRecord(profiles, PROFILE_ID);
  if (!profile) throw new Error(`useProfile: user ${userId} has no profile`);
  return profile;
}

export function useUpdateProfile(): (changes: Partial<Profile>) => Promise<void> {
  const writer = useRecordWriter(profiles);
  return useCallback((changes) => writer.save(PROFILE_ID, changes), [writer]);
}

/**
 * Tells the server the device's time zone at launch and once a day. It ignores changes of the
 * profile, so two devices in different zones do not keep overwriting each other.
 */
export function useTimeZoneUpdate(): void {
  const { crashReporter } = useServices();
  const updateProfile = useUpdateProfile();
  const today = useToday();
  useEffect(() => {
    updateProfile({ timeZone: getDeviceTimeZone() }).catch(crashReporter.reportError);
  }, [crashReporter, today, updateProfile]);
}
