import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { useSaveAttempt, type AttemptInput } from '@/features/progress';
import { createId } from '@/utils/create-id';

/** Saves `attempt` once, on mount. It renders only a failure, with a retry. */
export function ResultSaver({ attempt }: { attempt: AttemptInput }): ReactElement | null {
  const saveAttempt = useSaveAttempt();
  const [id] = useState(createId);
  const { mutate: save, isError } = useMutation({
    mutationFn: () => saveAttempt({ ...attempt, id }),
    networkMode: 'always',
  });
  useEffect(() => save(), [save]);

  return isError ? (
    <Notice
      tone="danger"
      message="This result couldn't be saved on your phone."
      action={{ label: 'Retry', onPress: () => save() }}
    />
  ) : null;
}
