import type { ReactElement } from 'react';

import { Dialog } from '@/components/dialog';
import { useAppForm } from '@/components/form/use-app-form';

import { type StoredChecklist, useChecklistEditor } from '../own-checklists';
import { putTab } from '../rules/edits';
import { tabFormSchema, titleFormSchema } from '../rules/limits';
import { CATEGORY_OPTIONS, type Tab, TONE_BY_CATEGORY } from '../rules/own-checklist';
import { ChipField } from './chip-field';

const TYPE_OPTIONS = CATEGORY_OPTIONS.map((option) => ({
  ...option,
  tone: TONE_BY_CATEGORY[option.value],
}));

interface NameDialogProps {
  checklist: StoredChecklist;
  onClose: () => void;
}

export function TitleDialog({ checklist, onClose }: NameDialogProps): ReactElement {
  const { saveFields } = useChecklistEditor(checklist.id);
  const form = useAppForm({
    defaultValues: { title: checklist.title },
    validators: { onChange: titleFormSchema },
    async onSubmit({ value }) {
      if (await saveFields(titleFormSchema.parse(value))) onClose();
    },
  });
  return (
    <Dialog
      visible
      title="Rename checklist"
      confirmLabel="Save"
      onConfirm={() => void form.handleSubmit()}
      onCancel={onClose}
    >
      <form.AppField name="title">
        {(field) => <field.TextField label="Checklist name" autoFocus />}
      </form.AppField>
    </Dialog>
  );
}

export function TabDialog({
  checklist,
  tab,
  onClose,
}: NameDialogProps & { tab: Tab }): ReactElement {
  const { editTabs } = useChecklistEditor(checklist.id);
  const form = useAppForm({
    defaultValues: { name: tab.name, category: tab.category },
    validators: { onChange: tabFormSchema },
    async onSubmit({ value }) {
      const header = { id: tab.id, ...tabFormSchema.parse(value) };
      if (await editTabs((tabs) => putTab(tabs, header))) onClose();
    },
  });
  return (
    <Dialog
      visible
      title={tab.name ? 'Edit tab' : 'New tab'}
      confirmLabel="Save"
      onConfirm={() => void form.handleSubmit()}
      onCancel={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.TextField label="Tab name" autoFocus />}
      </form.AppField>
      <form.AppField name="category">
        {(field) => (
          <ChipField
            label="Type"
            options={TYPE_OPTIONS}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
    </Dialog>
  );
}
