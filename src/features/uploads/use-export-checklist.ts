import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import type { OwnChecklist } from './rules/own-checklist';
import { renderChecklistHtml } from './rules/render-checklist-html';

export function useExportChecklist(): UseMutationResult<void, Error, OwnChecklist> {
  const { exporter } = useServices();
  return useMutation({
    mutationFn: (checklist) =>
      exporter.sharePdf({
        fileName: `${checklist.title}.pdf`,
        html: renderChecklistHtml(checklist),
      }),
    onError: () => showToast({ message: 'Could not make the PDF. Try again.', tone: 'danger' }),
  });
}
