import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import type { Schemas } from '@/api/schemas';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { OptionCard } from '@/components/option-card';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { useRecordWriter } from '@/sync';
import { createId } from '@/utils/create-id';
import { useIsKeyboardVisible } from '@/utils/use-is-keyboard-visible';

import { problemReports } from '../queries';

const MAX_COMMENT_LENGTH = 1000;

const reasonSchema = z.enum(['wrongAnswer', 'unclear', 'translation', 'other']);

const REASON_TITLES: Record<Schemas['ProblemReport']['reason'], string> = {
  wrongAnswer: 'The answer or source is wrong',
  unclear: 'The question or figure is unclear',
  translation: 'The Spanish is wrong',
  other: 'Something else',
};

const reportSchema = z
  .object({ reason: reasonSchema, comment: z.string().trim().max(MAX_COMMENT_LENGTH) })
  .refine(({ reason, comment }) => reason !== 'other' || comment !== '', {
    path: ['comment'],
    message: 'Tell us what is wrong',
  });

const DEFAULT_VALUES: z.input<typeof reportSchema> = { reason: 'wrongAnswer', comment: '' };

interface ReportSheetProps {
  questionId: string;
  visible: boolean;
  onClose: () => void;
}

/** A report is a synced record, so one written offline reaches the server later. */
export function ReportSheet({ questionId, visible, onClose }: ReportSheetProps): ReactElement {
  const writer = useRecordWriter(problemReports);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    validators: { onChange: reportSchema },
    onSubmit: async ({ value, formApi }) => {
      const createdAt = new Date().toISOString();
      try {
        await writer.save(createId(), { ...reportSchema.parse(value), questionId, createdAt });
      } catch {
        setHasSaveFailed(true);
        return;
      }
      setHasSaveFailed(false);
      formApi.reset();
      onClose();
      showToast({ message: 'Thanks for the report.', tone: 'success' });
    },
  });

  return (
    <Sheet
      visible={visible}
      title="Report a problem"
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Send report" />
        </form.AppForm>
      }
    >
      {hasSaveFailed && <Notice tone="danger" message="Couldn't save your report. Try again." />}
      <form.Field name="reason">
        {(field) =>
          // The other reasons would push the text field under the keyboard.
          (isKeyboardVisible ? [field.state.value] : reasonSchema.options).map((reason) => (
            <OptionCard
              key={reason}
              title={REASON_TITLES[reason]}
              selected={field.state.value === reason}
              onPress={() => field.handleChange(reason)}
            />
          ))
        }
      </form.Field>
      <form.AppField name="comment">
        {(field) => <field.TextField label="Details" multiline maxLength={MAX_COMMENT_LENGTH} />}
      </form.AppField>
    </Sheet>
  );
}
