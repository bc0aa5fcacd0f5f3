import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showSaveError } from '@/components/show-save-error';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';
import { defineCollection, useRecords, useRecordWriter } from '@/sync';
import { createId } from '@/utils/create-id';

import { exceedsSizeLimit, MAX_CHECKLIST_COUNT } from './rules/limits';
import { createBlankChecklist, type OwnChecklist } from './rules/own-checklist';
import { renderChecklistHtml } from './rules/render-checklist-html';

export const ownChecklists = defineCollection<OwnChecklist>('ownChecklists');

export type StoredChecklist = OwnChecklist & { id: string };

/** The function reports its own failures, and resolves to whether `fields` were saved. */
export function useSaveChecklist(
  checklist: StoredChecklist,
): (fields: Partial<OwnChecklist>) => Promise<boolean> {
  const writer = useRecordWriter(ownChecklists);
  return async (fields) => {
    if (exceedsSizeLimit({ ...checklist, ...fields })) {
      showToast({ message: 'This checklist is full. Delete some items first.', tone: 'danger' });
      return false;
    }
    try {
      await writer.save(checklist.id, fields);
      return true;
    } catch {
      showSaveError();
      return false;
    }
  };
}

export function useStartBlankChecklist(): () => void {
  const navigation = useNavigation();
  const writer = useRecordWriter(ownChecklists);
  const checklistCount = useRecords(ownChecklists)?.length ?? 0;
  return () => {
    if (checklistCount >= MAX_CHECKLIST_COUNT) {
      showToast({ message: `You can keep ${MAX_CHECKLIST_COUNT} checklists. Delete one first.` });
      return;
    }
    const checklistId = createId();
    writer
      .save(checklistId, createBlankChecklist())
      .then(() => navigation.navigate('OwnChecklist', { checklistId }), showSaveError);
  };
}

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
