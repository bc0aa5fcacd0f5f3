import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/schemas';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';

import { usePeopleMutation } from '../people-queries';

type ReportDraft = Schemas['PilotReportDraft'];

const MAX_COMMENT_LENGTH = 1000;
const EMPTY_REPORT: ReportDraft = { reason: 'name', comment: '' };
const REASONS: { reason: ReportDraft['reason']; label: string }[] = [
  { reason: 'name', label: 'Offensive name' },
  { reason: 'bio', label: 'Offensive bio' },
  { reason: 'harassment', label: 'Harassment' },
  { reason: 'cheating', label: 'Cheating' },
  { reason: 'other', label: 'Something else' },
];

interface ReportSheetProps {
  visible: boolean;
  userId: string;
  onClose: () => void;
}

export function ReportSheet({ visible, userId, onClose }: ReportSheetProps): ReactElement {
  const { mutateAsync: sendReport, error } = usePeopleMutation((api, body: ReportDraft) =>
    api.POST('/pilots/{userId}/reports', { params: { path: { userId } }, body }),
  );
  const form = useAppForm({
    defaultValues: EMPTY_REPORT,
    async onSubmit({ value, formApi }) {
      // The mutation's `error` shows a failure.
      if (!(await sendReport(value).catch(() => undefined))) return;
      formApi.reset();
      onClose();
      showToast({ message: 'Report sent. Thank you.', tone: 'success' });
    },
  });

  return (
    <Sheet
      visible={visible}
      title="Report this pilot"
      onClose={onClose}
      footer={
        <form.AppForm>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <form.SubmitButton label="Send report" />
        </form.AppForm>
      }
    >
      <form.AppField name="reason">
        {(field) => (
          <ChipGroup label="Reason">
            {REASONS.map(({ reason, label }) => (
              <Chip
                key={reason}
                label={label}
                selected={field.state.value === reason}
                onPress={() => field.handleChange(reason)}
              />
            ))}
          </ChipGroup>
        )}
      </form.AppField>
      <form.AppField name="comment">
        {(field) => (
          <field.TextField
            label="Details (optional)"
            hint="They are not told who reported them."
            multiline
            maxLength={MAX_COMMENT_LENGTH}
          />
        )}
      </form.AppField>
    </Sheet>
  );
}
