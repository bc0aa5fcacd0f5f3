import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { FieldFrame } from '@/components/field-frame';
import { useFieldBinding } from '@/components/form/form-context';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';

import { getItemKey, type HomeworkItem, toggleItem } from '../homework-items';
import { ItemPicker } from './item-picker';
import { ItemRow } from './item-row';

export function ItemsField({ courseId }: { courseId: string }): ReactElement {
  const { value: items, error, onChange } = useFieldBinding<HomeworkItem[]>();
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = (): void => setIsPicking(false);

  return (
    <FieldFrame label="What to do" error={error}>
      <View className="gap-2">
        {items.map((item) => (
          <ItemRow
            key={getItemKey(item)}
            item={item}
            trailing={
              <IconButton
                icon={X}
                label={`Remove ${item.title}`}
                onPress={() => onChange(toggleItem(items, item))}
              />
            }
          />
        ))}
        <Button
          label="Choose work"
          icon={Plus}
          variant="outline"
          onPress={() => setIsPicking(true)}
        />
      </View>
      <Sheet
        visible={isPicking}
        title="Choose work"
        scroll={false}
        onClose={closePicker}
        footer={<Button label={`Done (${items.length})`} onPress={closePicker} />}
      >
        <ItemPicker initialCourseId={courseId} items={items} onChange={onChange} />
      </Sheet>
    </FieldFrame>
  );
}
