import type { ReactElement } from 'react';

import { OptionCard } from '@/components/option-card';
import { Sheet } from '@/components/sheet';
import { showSaveError } from '@/components/show-save-error';
import {
  AirportPicker,
  CourseSheet,
  type Profile,
  useProfile,
  useUpdateProfile,
} from '@/features/profile';

import { LANGUAGE_OPTIONS, ROLE_OPTIONS } from '../profile-options';
import { NameForm } from './name-form';
import { StatePicker } from './state-picker';

export type ProfileField =
  'displayName' | 'language' | 'courseId' | 'homeAirport' | 'state' | 'role';

interface ProfileSheetsProps {
  editedField: ProfileField | undefined;
  onClose(): void;
}

export function ProfileSheets({ editedField, onClose }: ProfileSheetsProps): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  function saveChanges(changes: Partial<Profile>): void {
    updateProfile(changes).then(onClose, () => {
      onClose();
      showSaveError();
    });
  }

  return (
    <>
      <CourseSheet visible={editedField === 'courseId'} onClose={onClose} />
      <Sheet visible={editedField === 'displayName'} title="Your name" onClose={onClose}>
        <NameForm
          currentName={profile.displayName}
          onSave={(displayName) => saveChanges({ displayName })}
        />
      </Sheet>
      <Sheet visible={editedField === 'language'} title="Lesson language" onClose={onClose}>
        {(['en', 'es'] as const).map((language) => (
          <OptionCard
            key={language}
            {...LANGUAGE_OPTIONS[language]}
            selected={language === profile.language}
            onPress={() => saveChanges({ language })}
          />
        ))}
      </Sheet>
      <Sheet visible={editedField === 'homeAirport'} title="Home airport" onClose={onClose}>
        <AirportPicker
          selectedIdent={profile.homeAirport}
          onSelect={({ ident }) => saveChanges({ homeAirport: ident })}
        />
      </Sheet>
      <Sheet
        visible={editedField === 'state'}
        title="State for rankings"
        scroll={false}
        onClose={onClose}
      >
        <StatePicker selectedCode={profile.state} onSelect={(state) => saveChanges({ state })} />
      </Sheet>
      <Sheet visible={editedField === 'role'} title="Your role" onClose={onClose}>
        {(['student', 'instructor'] as const).map((role) => (
          <OptionCard
            key={role}
            {...ROLE_OPTIONS[role]}
            selected={role === profile.role}
            onPress={() => saveChanges({ role })}
          />
        ))}
      </Sheet>
    </>
  );
}
