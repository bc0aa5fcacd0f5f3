import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useThemeColors } from '@/theme/theme-provider';

const STEP_LABELS = ['Upload', 'Queued', 'Reading', 'Ready'];
const DONE_COUNT_BY_STATE = { uploading: 0, queued: 1, processing: 2, ready: 4 };

export function JobSteps({ state }: { state: keyof typeof DONE_COUNT_BY_STATE }): ReactElement {
  const colors = useThemeColors();
  const doneCount = DONE_COUNT_BY_STATE[state];
  return (
    <Card padding="compact" className="flex-row">
      {STEP_LABELS.map((label, index) => (
        <View key={label} className="flex-1 items-center gap-1.5">
          {index > 0 && (
            <View
              className={cx(
                'absolute top-4 h-1 rounded-full',
                index <= doneCount ? 'bg-success' : 'bg-track',
              )}
              style={{ left: '-20%', width: '40%' }}
            />
          )}
          <View
            className={cx(
              'h-9 w-9 items-center justify-center rounded-full',
              index < doneCount ? 'bg-success' : 'bg-track',
            )}
          >
            {index < doneCount && <Icon icon={Check} size={20} color={colors.success.onFill} />}
            {index === doneCount && <ActivityIndicator color={colors.primary.fill} />}
          </View>
          <Text variant="small" weight="extrabold" tone={index <= doneCount ? 'default' : 'muted'}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
