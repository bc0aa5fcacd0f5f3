import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useRef } from 'react';
import { z } from 'zod';

import type { ApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/schemas';
import { DiscardChangesGuard } from '@/components/discard-changes-guard';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { getCourseSummary } from '@/content/courses';
import { usePeopleMutation } from '@/features/community';
import { useProfile } from '@/features/profile';
import { useToday } from '@/utils/use-today';

import { type HomeworkItem, MAX_ITEM_COUNT } from '../homework-items';
import { ItemsField } from './items-field';
import { StudentsField } from './students-field';

type Draft = Schemas['AssignmentDraft'];

const MAX_STUDENT_COUNT = 200;
const MAX_NOTE_LENGTH = 500;

const draftSchema = z.object({
  studentIds: z
    .array(z.string())
    .min(1, 'Choose at least one student.')
    .max(MAX_STUDENT_COUNT, `Choose at most ${MAX_STUDENT_COUNT} students.`),
  items: z
    .array(z.custom<HomeworkItem>())
    .min(1, 'Choose at least one lesson, test or checklist.')
    .max(MAX_ITEM_COUNT, `Choose at most ${MAX_ITEM_COUNT} items.`),
  dueDate: z.iso.date('Choose a due date.'),
  note: z.string().max(MAX_NOTE_LENGTH),
});

interface AssignmentFormProps {
  title: string;
  submitLabel: string;
  students: Schemas['RosterStudent'][];
  initialDraft: Draft;
  request: (api: ApiClient, draft: Draft) => Promise<unknown>;
}

export function AssignmentForm({
  title,
  submitLabel,
  students,
  initialDraft,
  request,
}: AssignmentFormProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const savedRef = useRef(false);
  const { mutateAsync: saveDraft, error } = usePeopleMutation(request);
  // Overdue homework can keep its date when something else is edited.
  const hasValidDate = ({ dueDate }: Draft): boolean =>
    dueDate >= today || dueDate === initialDraft.dueDate;
  const form = useAppForm({
    defaultValues: initialDraft,
    validators: {
      onChange: draftSchema.refine(hasValidDate, {
        path: ['dueDate'],
        error: 'Choose today or a later date.',
      }),
    },
    async onSubmit({ value }) {
      // The mutation's `error` shows a failure.
      if (!(await saveDraft(value).catch(() => undefined))) return;
      savedRef.current = true;
      navigation.goBack();
      showToast({ message: 'Homework sent', tone: 'success' });
    },
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const firstStudentId = useStore(form.store, (state) => state.values.studentIds[0]);
  const studentCourse = getCourseSummary(
    students.find(({ id }) => id === firstStudentId)?.courseId ?? '',
  );

  return (
    <Screen
      title={title}
      header="close"
      footer={
        <form.AppForm>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <form.SubmitButton label={submitLabel} />
        </form.AppForm>
      }
    >
      <form.AppField name="studentIds">{() => <StudentsField students={students} />}</form.AppField>
      <form.AppField name="items">
        {() => <ItemsField courseId={studentCourse?.id ?? profile.courseId} />}
      </form.AppField>
      <form.AppField name="dueDate">
        {(field) => <field.DateField label="Due date" minimumDate={parseISO(today)} />}
      </form.AppField>
      <form.AppField name="note">
        {(field) => (
          <field.TextField label="Note (optional)" multiline maxLength={MAX_NOTE_LENGTH} />
        )}
      </form.AppField>
      <DiscardChangesGuard hasChanges={hasChanges} savedRef={savedRef} />
    </Screen>
  );
}
