import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { FieldFrame } from '@/components/field-frame';
import { useFieldBinding } from '@/components/form/form-context';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { getCourseSummary } from '@/content/courses';
import { formatCount } from '@/utils/format';
import { summarizeList } from '@/utils/summarize-list';
import { toggleValue } from '@/utils/toggle-value';

import { OptionList } from './option-list';

export function StudentsField({
  students,
}: {
  students: Schemas['RosterStudent'][];
}): ReactElement {
  const { value: studentIds, error, onChange } = useFieldBinding<string[]>();
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = (): void => setIsPicking(false);
  const names = students
    .filter(({ id }) => studentIds.includes(id))
    .map(({ displayName }) => displayName);
  const hasEveryone = names.length === students.length;

  return (
    <FieldFrame label="For" error={error}>
      <ListRow
        icon="school"
        tone="violet"
        title={names.length > 0 ? formatCount(names.length, 'student') : 'Choose students'}
        subtitle={summarizeList(names)}
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        visible={isPicking}
        title="Choose students"
        scroll={false}
        onClose={closePicker}
        footer={
          <View className="flex-row gap-2">
            <Button
              label={hasEveryone ? 'Clear' : 'Everyone'}
              variant="outline"
              className="flex-1"
              onPress={() => onChange(hasEveryone ? [] : students.map(({ id }) => id))}
            />
            <Button label={`Done (${names.length})`} className="flex-1" onPress={closePicker} />
          </View>
        }
      >
        <OptionList
          options={students.map(({ id, displayName, courseId }) => ({
            key: id,
            title: displayName,
            subtitle: getCourseSummary(courseId)?.title ?? '',
            leading: <Avatar name={displayName} size={40} />,
            selected: studentIds.includes(id),
            onPress: () => onChange(toggleValue(studentIds, id)),
          }))}
        />
      </Sheet>
    </FieldFrame>
  );
}
