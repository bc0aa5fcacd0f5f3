import { useNavigation } from '@react-navigation/native';

import { showSaveError } from '@/components/show-save-error';
import { showToast } from '@/components/toast';
import { defineCollection, useRecords, useRecordWriter } from '@/sync';
import { createId } from '@/utils/create-id';

import { exceedsSizeLimit, MAX_CHECKLIST_COUNT } from './rules/limits';
import { createBlankChecklist, type OwnChecklist, type Tab } from './rules/own-checklist';

export const ownChecklists = defineCollection<OwnChecklist>('ownChecklists');

export type StoredChecklist = OwnChecklist & { id: string };

class ChecklistFullError extends Error {}

/** Each method reports its own failure, and resolves to whether the change was saved. */
interface ChecklistEditor {
  saveFields(fields: Partial<Omit<OwnChecklist, 'tabs'>>): Promise<boolean>;
  /** `edit` receives the latest tabs, so it keeps what has synced since the last render. */
  editTabs(edit: (tabs: readonly Tab[]) => Tab[]): Promise<boolean>;
}

export function useChecklistEditor(checklistId: string): ChecklistEditor {
  const writer = useRecordWriter(ownChecklists);

  async function saveChanges(
    getChanges: (checklist: OwnChecklist) => Partial<OwnChecklist>,
  ): Promise<boolean> {
    try {
      await writer.update(checklistId, (checklist) => {
        const changes = getChanges(checklist);
        if (exceedsSizeLimit(checklist, { ...checklist, ...changes }))
          throw new ChecklistFullError();
        return changes;
      });
      return true;
    } catch (error) {
      if (error instanceof ChecklistFullError)
        showToast({ message: 'This checklist is full. Delete some items first.', tone: 'danger' });
      else showSaveError();
      return false;
    }
  }

  return {
    saveFields: (fields) => saveChanges(() => fields),
    editTabs: (edit) => saveChanges(({ tabs }) => ({ tabs: edit(tabs) })),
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
