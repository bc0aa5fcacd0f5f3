import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { Dialog } from '@/components/dialog';
import { FieldFrame } from '@/components/field-frame';
import { useAppForm } from '@/components/form/use-app-form';

import { type StoredChecklist, useSaveChecklist } from '../own-checklists';
import { putTab } from '../rules/edits';
import { tabFormSchema, titleFormSchema } from '../rules/limits';
import { CATEGORY_OPTIONS, type Tab, TONE_BY_CATEGORY } from '../rules/own-checklist';

interface NameDialogProps {
  checklist: StoredChecklist;
  onClose: () => void;
}

export function TitleDialog({ checklist, onClose }: NameDialogProps): ReactElement {
  const saveChecklist = useSaveChecklist(checklist);
  const form = useAppForm({
    defaultValues: { title: checklist.title },
    validators: { onChange: titleFormSchema },
    async onSubmit({ value }) {
      if (await saveChecklist(titleFormSchema.parse(value))) onClose();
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
  const saveChecklist = useSaveChecklist(checklist);
  const form = useAppForm({
    defaultValues: { name: tab.name, category: tab.category },
    validators: { onChange: tabFormSchema },
    async onSubmit({ value }) {
      const tabs = putTab(checklist.tabs, { ...tab, ...tabFormSchema.parse(value) });
      if (await saveChecklist({ tabs })) onClose();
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
          <FieldFrame label="Type">
            <View className="flex-row flex-wrap gap-2">
              {CATEGORY_OPTIONS.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  tone={TONE_BY_CATEGORY[value]}
                  selected={value === field.state.value}
                  onPress={() => field.handleChange(value)}
                />
              ))}
            </View>
          </FieldFrame>
        )}
      </form.AppField>
    </Dialog>
  );
}
