import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { type ReactElement, useRef } from 'react';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/schemas';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { DiscardChangesGuard } from '@/components/discard-changes-guard';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { AIRCRAFT } from '@/features/aircraft';
import { toggleValue } from '@/utils/toggle-value';

import { usePeopleMutation } from '../people-queries';
import { RATING_LABELS, RATINGS } from '../ratings';

type CardDraft = Schemas['PilotCardDraft'];

const MAX_BIO_LENGTH = 280;
const MAX_AIRCRAFT_COUNT = 6;

const draftSchema = z.object({
  bio: z.string().max(MAX_BIO_LENGTH, `Use at most ${MAX_BIO_LENGTH} characters.`),
  ratings: z.array(z.enum(RATINGS)),
  aircraftIds: z
    .array(z.string())
    .max(MAX_AIRCRAFT_COUNT, `Choose at most ${MAX_AIRCRAFT_COUNT} aircraft.`),
  isRanked: z.boolean(),
});

export function PilotCardForm({ card }: { card: CardDraft }): ReactElement {
  const navigation = useNavigation();
  const savedRef = useRef(false);
  const { mutateAsync: saveCard, error } = usePeopleMutation((api, body: CardDraft) =>
    api.PUT('/pilot-card', { body }),
  );
  const { bio, ratings, aircraftIds, isRanked } = card;
  const form = useAppForm({
    defaultValues: { bio, ratings, aircraftIds, isRanked },
    validators: { onChange: draftSchema },
    async onSubmit({ value }) {
      // The mutation's `error` shows a failure.
      if (!(await saveCard(value).catch(() => undefined))) return;
      savedRef.current = true;
      navigation.goBack();
    },
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <Screen
      title="Edit card"
      header="close"
      contentClassName="gap-4"
      footer={
        <form.AppForm>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <form.AppField name="bio">
        {(field) => (
          <field.TextField
            label="Bio"
            multiline
            maxLength={MAX_BIO_LENGTH}
            hint={`${field.state.value.length} of ${MAX_BIO_LENGTH}. Every pilot can read it.`}
          />
        )}
      </form.AppField>
      <form.AppField name="isRanked">
        {(field) => (
          <field.SwitchField
            label="Appear in rankings"
            description="State and friends leaderboards"
            icon="trophy"
            tone="warning"
          />
        )}
      </form.AppField>
      <form.AppField name="ratings">
        {({ state, handleChange }) => (
          <ChipGroup label="Certificates and ratings">
            {RATINGS.map((rating) => (
              <Chip
                key={rating}
                label={RATING_LABELS[rating]}
                selected={state.value.includes(rating)}
                onPress={() => handleChange(toggleValue(state.value, rating))}
              />
            ))}
          </ChipGroup>
        )}
      </form.AppField>
      <form.AppField name="aircraftIds">
        {({ state, handleChange }) => (
          <ChipGroup
            label={`Aircraft you fly (up to ${MAX_AIRCRAFT_COUNT})`}
            error={state.meta.errors[0]?.message}
          >
            {AIRCRAFT.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={state.value.includes(id)}
                onPress={() => handleChange(toggleValue(state.value, id))}
              />
            ))}
          </ChipGroup>
        )}
      </form.AppField>
      <DiscardChangesGuard hasChanges={hasChanges} savedRef={savedRef} />
    </Screen>
  );
}
