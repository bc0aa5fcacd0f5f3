import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/list-row';
import { useThemeColors } from '@/theme/theme-provider';

import { useExportData } from '../account-mutations';

export function ExportRow({ variant }: { variant: 'card' | 'plain' }): ReactElement {
  const { primary } = useThemeColors();
  const { isPending, mutate: exportData } = useExportData();
  return (
    <ListRow
      variant={variant}
      icon="package"
      tone="warning"
      title="Export my data"
      subtitle="Your whole account in one file"
      trailing={
        isPending ? <ActivityIndicator aria-label="Exporting" color={primary.fill} /> : undefined
      }
      onPress={isPending ? undefined : () => exportData()}
    />
  );
}
