import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/button';
import { DiscardChangesGuard } from '@/components/discard-changes-guard';
import { useAppForm } from '@/components/form/use-app-form';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { showSaveError } from '@/components/show-save-error';
import { showToast } from '@/components/toast';
import { useProfile } from '@/features/profile';
import { useRecordWriter } from '@/sync';
import { createId } from '@/utils/create-id';
import type { ScreenProps } from '@/utils/navigation-types';
import { useToday } from '@/utils/use-today';

import { EntryMainFields } from '../components/entry-main-fields';
import { EntryMoreFields } from '../components/entry-more-fields';
import { LogbookGate } from '../components/logbook-gate';
import {
  createEntryValues,
  entryFormOptions,
  getChangedEntryFields,
  toEntryFields,
  toEntryValues,
  validateEntryValues,
} from '../entry-form';
import { type Logbook, logEntries } from '../use-logbook';

const MAIN_FIELDS = ['date', 'hours', 'aircraftId'];

function EntryForm({ logbook, entryId }: { logbook: Logbook; entryId?: string }): ReactElement {
  const navigation = useNavigation();
  const writer = useRecordWriter(logEntries);
  const today = useToday();
  const { homeAirport } = useProfile();
  // A sync must not replace what is being typed, so the form keeps its first values.
  const [editedFlight] = useState(() => logbook.flights.find(({ id }) => id === entryId));
  const [defaultValues] = useState(() =>
    editedFlight ? toEntryValues(editedFlight) : createEntryValues(logbook, today, homeAirport),
  );
  const [showsMore, setShowsMore] = useState(false);
  const savedRef = useRef(false);

  const form = useAppForm({
    ...entryFormOptions,
    defaultValues,
    onSubmit: ({ value }) =>
      leaveAfter(
        editedFlight
          ? writer.save(editedFlight.id, getChangedEntryFields(defaultValues, value))
          : writer.save(createId(), {
              ...toEntryFields(value),
              loggedAt: new Date().toISOString(),
            }),
      ),
    validators: {
      onChange({ value }) {
        const fields = validateEntryValues(value, today);
        return Object.keys(fields).length > 0 ? { fields } : undefined;
      },
    },
    onSubmitInvalid({ value }) {
      const invalidFields = Object.keys(validateEntryValues(value, today));
      if (invalidFields.some((field) => !MAIN_FIELDS.includes(field))) setShowsMore(true);
      showToast({ message: 'Check the fields marked in red.', tone: 'danger' });
    },
  });
  const hasChanges = useStore(form.store, (state) => state.isDirty);

  function leaveAfter(write: Promise<void>): Promise<void> {
    return write.then(() => {
      savedRef.current = true;
      navigation.goBack();
    }, showSaveError);
  }

  async function deleteEntry(id: string): Promise<void> {
    await writer.remove(id);
    // A deleted record keeps its fields, and any edit restores it.
    showToast({
      message: 'Entry deleted',
      onUndo: () => void writer.save(id, {}).catch(showSaveError),
    });
  }

  return (
    <Screen
      header="close"
      title={editedFlight ? 'Edit entry' : 'Log a flight'}
      headerRight={
        editedFlight && (
          <IconButton
            icon={Trash}
            label="Delete entry"
            tone="danger"
            onPress={() => void leaveAfter(deleteEntry(editedFlight.id))}
          />
        )
      }
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <EntryMainFields
        form={form}
        logbook={logbook}
        modelFlight={editedFlight ?? logbook.flights[0]}
      />
      {showsMore ? (
        <EntryMoreFields form={form} />
      ) : (
        <Button
          label="Night, IFR and more"
          icon={ChevronDown}
          variant="outline"
          size="small"
          onPress={() => setShowsMore(true)}
        />
      )}
      <DiscardChangesGuard hasChanges={hasChanges} savedRef={savedRef} />
    </Screen>
  );
}

export function LogEntryScreen({ route }: ScreenProps<'LogEntry'>): ReactElement {
  return (
    <LogbookGate title="Log a flight">
      {(logbook) => <EntryForm logbook={logbook} entryId={route.params?.entryId} />}
    </LogbookGate>
  );
}
