import { type ReactElement, useState } from 'react';

import { Avatar } from '@/components/avatar';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { COURSES } from '@/content/courses';
import { useProfile, useAccountRecord } from '@/features/profile';
import { US_STATE_NAMES } from '@/utils/us-states';

import { LANGUAGE_OPTIONS, ROLE_OPTIONS } from '../profile-options';
import { type ProfileField, ProfileSheets } from './profile-sheets';

export function ProfileSettings(): ReactElement {
  const { displayName, language, courseId, homeAirport, state, role } = useProfile();
  const email = useAccountRecord()?.email;
  const [editedField, setEditedField] = useState<ProfileField>();
  // The sheets mount on first use, and stay mounted for their exit animation.
  const [hasOpenedSheet, setHasOpenedSheet] = useState(false);
  const courseTitle = COURSES.find(({ id }) => id === courseId)?.title;

  function editField(field: ProfileField): void {
    setHasOpenedSheet(true);
    setEditedField(field);
  }

  const rows = [
    {
      field: 'courseId',
      title: 'Course',
      subtitle: courseTitle,
      icon: 'small-airplane',
      tone: 'primary',
    },
    {
      field: 'language',
      title: 'Language',
      subtitle: LANGUAGE_OPTIONS[language].title,
      icon: 'globe-showing-americas',
      tone: 'teal',
    },
    {
      field: 'homeAirport',
      title: 'Home airport',
      subtitle: homeAirport,
      icon: 'round-pushpin',
      tone: 'magenta',
    },
    {
      field: 'state',
      title: 'State',
      subtitle: US_STATE_NAMES[state] ?? 'Not set',
      icon: 'world-map',
      tone: 'success',
    },
    {
      field: 'role',
      title: 'Role',
      subtitle: ROLE_OPTIONS[role].title,
      icon: 'identification-card',
      tone: 'violet',
    },
  ] as const;

  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} size={56} />}
        title={displayName}
        subtitle={email}
        onPress={() => editField('displayName')}
      />
      <SectionLabel title="Studying" />
      <ListGroup>
        {rows.map(({ field, ...rowProps }) => (
          <ListRow key={field} {...rowProps} variant="plain" onPress={() => editField(field)} />
        ))}
      </ListGroup>
      {hasOpenedSheet && (
        <ProfileSheets editedField={editedField} onClose={() => setEditedField(undefined)} />
      )}
    </>
  );
}
