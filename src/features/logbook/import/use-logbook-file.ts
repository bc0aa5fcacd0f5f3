import { type UseMutationResult, useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
// Android labels a CSV with any of these, depending on the app that saved it.
const MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export class FileTooLargeError extends Error {}

/** Picks a file and reads its text. The result is `null` when the user cancels. */
export function useLogbookFile(): UseMutationResult<
  { name: string; text: string } | null,
  Error,
  void
> {
  const { filePicker } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await filePicker.pickDocument(MIME_TYPES);
      if (!file) return null;
      if (file.sizeBytes > MAX_FILE_BYTES)
        throw new FileTooLargeError(`${file.name} has ${file.sizeBytes} bytes`);
      return { name: file.name, text: await filePicker.readText(file) };
    },
  });
}
