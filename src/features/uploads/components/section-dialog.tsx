import type { ReactElement } from 'react';

import { Dialog } from '@/components/dialog';
import { useAppForm } from '@/components/form/use-app-form';

import { type StoredChecklist, useChecklistEditor } from '../own-checklists';
import { updateSection } from '../rules/edits';
import { sectionFormSchema } from '../rules/limits';
import { type Section, TONE_BY_CATEGORY } from '../rules/own-checklist';
import { ChipField } from './chip-field';

interface SectionDialogProps {
  checklist: StoredChecklist;
  tabId: string;
  section: Section;
  onClose: () => void;
}

export function SectionDialog({
  checklist,
  tabId,
  section,
  onClose,
}: SectionDialogProps): ReactElement {
  const { editTabs } = useChecklistEditor(checklist.id);
  const tabOptions = checklist.tabs.map(({ id, name, category }) => ({
    value: id,
    label: name,
    tone: TONE_BY_CATEGORY[category],
  }));
  const form = useAppForm({
    defaultValues: { heading: section.heading, tabId },
    validators: { onChange: sectionFormSchema },
    async onSubmit({ value }) {
      const itemIds = section.items.map(({ id }) => id);
      const changes = sectionFormSchema.parse(value);
      if (await editTabs((tabs) => updateSection(tabs, itemIds, changes))) onClose();
    },
  });
  return (
    <Dialog
      visible
      title="Edit section"
      confirmLabel="Save"
      onConfirm={() => void form.handleSubmit()}
      onCancel={onClose}
    >
      <form.AppField name="heading">{(field) => <field.TextField label="Heading" />}</form.AppField>
      <form.AppField name="tabId">
        {(field) => (
          <ChipField
            label="Tab"
            options={tabOptions}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
    </Dialog>
  );
}
