import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useProfile } from '@/features/profile';
import { useServices } from '@/services/services-context';
import { useToday } from '@/utils/use-today';

import { formatLogbookCsv } from '../export/format-logbook-csv';
import { formatLogbookHtml } from '../export/format-logbook-html';
import type { Flight } from '../types';

interface TransferSheetProps {
  visible: boolean;
  flights: Flight[];
  onClose(): void;
}

export function TransferSheet({ visible, flights, onClose }: TransferSheetProps): ReactElement {
  const navigation = useNavigation();
  const { exporter } = useServices();
  const { displayName } = useProfile();
  const fileName = `logbook-${useToday()}`;
  const opensImportRef = useRef(false);
  const fileExport = useMutation({
    mutationFn: (format: 'csv' | 'pdf') =>
      format === 'csv'
        ? exporter.shareTextFile({
            fileName: `${fileName}.csv`,
            mimeType: 'text/csv',
            text: formatLogbookCsv(flights),
          })
        : exporter.sharePdf({
            fileName: `${fileName}.pdf`,
            html: formatLogbookHtml(flights, displayName),
            isLandscape: true,
          }),
  });

  function closeForImport(): void {
    opensImportRef.current = true;
    onClose();
  }

  function finishClosing(): void {
    if (opensImportRef.current) navigation.navigate('LogbookImport');
    opensImportRef.current = false;
  }

  return (
    <Sheet
      visible={visible}
      title="Import and export"
      onClose={onClose}
      onDismissed={finishClosing}
    >
      <View className="gap-3">
        <ListRow
          title="Import a logbook"
          subtitle="From another app or a spreadsheet"
          icon="inbox-tray"
          tone="primary"
          onPress={closeForImport}
        />
        {flights.length > 0 && (
          <>
            <ListRow
              title="Export CSV"
              subtitle="For a spreadsheet or a backup"
              icon="bar-chart"
              tone="success"
              onPress={() => fileExport.mutate('csv')}
            />
            <ListRow
              title="Export PDF"
              subtitle="To print for a checkride"
              icon="page-facing-up"
              tone="violet"
              onPress={() => fileExport.mutate('pdf')}
            />
          </>
        )}
        {fileExport.isPending && <Notice tone="primary" message="Preparing your file…" />}
        {fileExport.isError && (
          <Notice
            tone="danger"
            message="The file could not be made. Free up some storage and try again."
          />
        )}
      </View>
    </Sheet>
  );
}
