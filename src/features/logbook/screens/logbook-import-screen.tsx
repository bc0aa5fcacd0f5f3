import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { showSaveError } from '@/components/show-save-error';
import { EmptyView, ErrorView, LoadingView } from '@/components/state-views';
import { showToast } from '@/components/toast';
import { useRecordWriter } from '@/sync';
import { formatCount, formatInteger } from '@/utils/format';

import { ImportPreview } from '../components/import-preview';
import { LogbookGate } from '../components/logbook-gate';
import type { DateOrder } from '../import/parse-date';
import { parseLogbookFile } from '../import/parse-logbook-file';
import { planImport } from '../import/plan-import';
import { FileTooLargeError, useLogbookFile } from '../import/use-logbook-file';
import { type Logbook, logAircraft, logEntries } from '../use-logbook';

const TITLE = 'Import a logbook';
const MAX_ENTRY_COUNT = 30_000;

interface FileReviewProps {
  file: { name: string; text: string };
  logbook: Logbook;
  onChooseFile(): void;
}

function FileReview({ file, logbook, onChooseFile }: FileReviewProps): ReactElement {
  const navigation = useNavigation();
  const entryWriter = useRecordWriter(logEntries);
  const aircraftWriter = useRecordWriter(logAircraft);
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const parsed = useMemo(() => parseLogbookFile(file.text, { dateOrder }), [dateOrder, file]);
  const plan = useMemo(
    () => planImport(parsed.entries, logbook.flights, logbook.aircraft),
    [logbook, parsed],
  );
  const entryCount = plan.newEntries.length;
  const exceedsLimit = logbook.flights.length + entryCount > MAX_ENTRY_COUNT;
  const importRequest = useMutation({
    async mutationFn() {
      await aircraftWriter.saveMany(plan.newAircraft);
      await entryWriter.saveMany(plan.newEntries);
      showToast({
        message: `Imported ${formatCount(entryCount, 'entry', 'entries')}`,
        tone: 'success',
      });
      navigation.goBack();
    },
    onError: showSaveError,
  });

  if (parsed.fileError) {
    return (
      <Screen title={TITLE}>
        <EmptyView
          pose="sad"
          title="No flights in this file"
          message={parsed.fileError}
          action={{ label: 'Choose another file', onPress: onChooseFile }}
        />
      </Screen>
    );
  }

  if (parsed.ambiguousDate) {
    return (
      <Screen title={TITLE}>
        <EmptyView
          pose="thinking"
          title={`How do you read ${parsed.ambiguousDate}?`}
          message="The dates in this file work both ways."
          action={{ label: 'Month comes first', onPress: () => setDateOrder('monthFirst') }}
          secondaryAction={{ label: 'Day comes first', onPress: () => setDateOrder('dayFirst') }}
        />
      </Screen>
    );
  }
  const importLabel =
    entryCount > 0
      ? `Import ${formatCount(entryCount, 'entry', 'entries')}`
      : 'Nothing new to import';
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={importLabel}
          disabled={entryCount === 0 || exceedsLimit}
          loading={importRequest.isPending}
          onPress={() => importRequest.mutate()}
        />
      }
    >
      <ListRow
        title={file.name}
        subtitle="Choose another file"
        icon="page-facing-up"
        tone="primary"
        onPress={onChooseFile}
      />
      {exceedsLimit && (
        <Notice
          tone="danger"
          message={`A logbook holds up to ${formatInteger(MAX_ENTRY_COUNT)} entries. Bring older flights forward as totals.`}
        />
      )}
      <ImportPreview parsed={parsed} plan={plan} existingAircraft={logbook.aircraft} />
    </Screen>
  );
}

function ImportView({ logbook }: { logbook: Logbook }): ReactElement {
  const { data: file, error, isPending, mutate } = useLogbookFile();
  const chooseFile = (): void => mutate();
  if (file) return <FileReview file={file} logbook={logbook} onChooseFile={chooseFile} />;

  const errorMessage =
    error instanceof FileTooLargeError
      ? 'The file is over 20 MB. Split it and import each part.'
      : 'The file could not be read. Save it as “CSV UTF-8” and try again.';
  return (
    <Screen title={TITLE}>
      {isPending && <LoadingView label="Reading your file" />}
      {error && <ErrorView message={errorMessage} onRetry={chooseFile} />}
      {!isPending && !error && (
        <EmptyView
          pose="reading"
          title="Bring your flights with you"
          message="Choose an export from ForeFlight, MyFlightbook, Garmin Pilot or LogTen, or your own spreadsheet saved as CSV, up to 20 MB. You see a preview first."
          action={{ label: 'Choose a file', onPress: chooseFile }}
        />
      )}
    </Screen>
  );
}

export function LogbookImportScreen(): ReactElement {
  return <LogbookGate title={TITLE}>{(logbook) => <ImportView logbook={logbook} />}</LogbookGate>;
}
