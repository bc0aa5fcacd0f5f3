import type { ComponentProps, ReactElement } from 'react';

import type { ApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { Dialog } from '@/components/dialog';
import { Notice } from '@/components/notice';

import { usePeopleMutation } from '../people-queries';

type DialogProps = Pick<
  ComponentProps<typeof Dialog>,
  'visible' | 'title' | 'message' | 'confirmLabel' | 'tone'
>;

interface ActionDialogProps extends DialogProps {
  request: (api: ApiClient) => Promise<unknown>;
  onClose: () => void;
  onSuccess?: () => void;
}

/** Confirms a server request, and stays open with the reason when it fails. */
export function ActionDialog({
  request,
  onClose,
  onSuccess,
  tone = 'danger',
  ...dialogProps
}: ActionDialogProps): ReactElement {
  const { mutate, reset, isPending, error } = usePeopleMutation(request);

  function closeDialog(): void {
    reset();
    onClose();
  }

  function sendRequest(): void {
    mutate(undefined, {
      onSuccess: () => {
        closeDialog();
        onSuccess?.();
      },
    });
  }

  return (
    <Dialog
      {...dialogProps}
      tone={tone}
      loading={isPending}
      onConfirm={sendRequest}
      onCancel={closeDialog}
    >
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </Dialog>
  );
}
