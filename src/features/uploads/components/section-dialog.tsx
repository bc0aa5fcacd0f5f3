import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { Dialog } from '@/components/dialog';
import { FieldFrame } from '@/components/field-frame';
import { useAppForm } from '@/components/form/use-app-form';

import { type StoredChecklist, useSaveChecklist } from '../own-checklists';
import { updateSection } from '../rules/edits';
import { sectionFormSchema } from '../rules/limits';
import { type Section, TONE_BY_CATEGORY } from '../rules/own-checklist';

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
  const saveChecklist = useSaveChecklist(checklist);
  const form = useAppForm({
    defaultValues: { heading: section.heading, tabId },
    validators: { onChange: sectionFormSchema },
    async onSubmit({ value }) {
      const tabs = updateSection(checklist.tabs, section, sectionFormSchema.parse(value));
      if (await saveChecklist({ tabs })) onClose();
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
          <FieldFrame label="Tab">
            <View className="flex-row flex-wrap gap-2">
              {checklist.tabs.map(({ id, name, category }) => (
                <Chip
                  key={id}
                  label={name}
                  tone={TONE_BY_CATEGORY[category]}
                  selected={id === field.state.value}
                  onPress={() => field.handleChange(id)}
                />
              ))}
            </View>
          </FieldFrame>
        )}
      </form.AppField>
    </Dialog>
  );
}
