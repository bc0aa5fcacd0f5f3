import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useToday } from '@/utils/use-today';

import { describeDueDate, STATE_STYLES } from '../labels';

interface HomeworkRowProps {
  title: string;
  dueDate: string;
  state: Schemas['HomeworkState'];
  doneCount: number;
  totalCount: number;
  /** Who it is assigned to. */
  studentNames?: string;
  onPress: () => void;
}

export function HomeworkRow({
  title,
  dueDate,
  state,
  doneCount,
  totalCount,
  studentNames,
  onPress,
}: HomeworkRowProps): ReactElement {
  const today = useToday();
  const { label, icon, tone } = STATE_STYLES[state];
  const dueText = describeDueDate(dueDate, today);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={state === 'assigned' ? dueText : `${label} · ${dueText}`}
      onPress={onPress}
    >
      {studentNames ? (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {studentNames}
        </Text>
      ) : null}
      <View className="mt-1 flex-row items-center gap-2">
        <ProgressBar
          label="Progress"
          tone={tone}
          height={8}
          value={doneCount / totalCount}
          className="flex-1"
        />
        <Text variant="small" weight="extrabold" tone="muted" tabular>
          {doneCount} of {totalCount}
        </Text>
      </View>
    </ListRow>
  );
}
