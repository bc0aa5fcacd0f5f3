import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useRecordWriter, useRecords } from '@/sync';
import { createId } from '@/utils/create-id';

import { CATEGORY_CLASSES, CLASS_LABELS, normalizeDesignator } from '../aircraft-classes';
import type { AircraftFields, LogAircraft } from '../types';
import { logAircraft } from '../use-logbook';

interface AircraftSheetProps {
  /** Absent for a new aircraft. */
  aircraft?: LogAircraft;
  onSaved?(aircraftId: string): void;
  onDelete?(): void;
  onDismissed(): void;
}

function createAircraftSchema(
  otherAircraft: readonly LogAircraft[],
): z.ZodType<AircraftFields, AircraftFields> {
  const usedDesignators = new Set(
    otherAircraft.map(({ registration }) => normalizeDesignator(registration)),
  );
  return z.object({
    registration: z
      .string()
      .trim()
      .min(1, 'Enter the registration.')
      .refine(
        (text) => !usedDesignators.has(normalizeDesignator(text)),
        'You already have this aircraft.',
      ),
    type: z.string().trim().min(1, 'Enter the type.'),
    categoryClass: z.enum(CATEGORY_CLASSES, 'Choose the category and class.'),
  });
}

export function AircraftSheet({
  aircraft,
  onSaved,
  onDelete,
  onDismissed,
}: AircraftSheetProps): ReactElement {
  const writer = useRecordWriter(logAircraft);
  const otherAircraft = useRecords(logAircraft)?.filter(({ id }) => id !== aircraft?.id) ?? [];
  const [isOpen, setIsOpen] = useState(true);
  const [hasSaveError, setHasSaveError] = useState(false);
  const defaultValues: AircraftFields = {
    registration: '',
    type: '',
    categoryClass: undefined,
    isTailwheel: false,
    isSimulator: false,
    requiresTypeRating: false,
    ...aircraft,
  };
  const form = useAppForm({
    defaultValues,
    validators: { onChange: createAircraftSchema(otherAircraft) },
    async onSubmit({ value }) {
      const id = aircraft?.id ?? createId();
      try {
        await writer.save(id, {
          ...value,
          registration: value.registration.trim().toUpperCase(),
          type: value.type.trim(),
        });
        onSaved?.(id);
        setIsOpen(false);
      } catch {
        setHasSaveError(true);
      }
    },
  });

  return (
    <Sheet
      visible={isOpen}
      title={aircraft ? 'Edit aircraft' : 'Add an aircraft'}
      onClose={() => setIsOpen(false)}
      onDismissed={onDismissed}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save aircraft" />
        </form.AppForm>
      }
    >
      <View className="gap-3">
        {hasSaveError && (
          <Notice
            tone="danger"
            message="Could not save to this phone. Free up some storage and try again."
          />
        )}
        <View className="flex-row gap-3">
          <form.AppField name="registration">
            {(field) => (
              <field.TextField
                label="Registration"
                placeholder="N12345"
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={30}
                className="flex-1"
              />
            )}
          </form.AppField>
          <form.AppField name="type">
            {(field) => (
              <field.TextField
                label="Type"
                placeholder="C172S or R22"
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={60}
                className="flex-1"
              />
            )}
          </form.AppField>
        </View>
        <form.Field name="categoryClass">
          {(field) => (
            <ChipGroup
              label="Category and class"
              error={field.state.meta.isTouched ? field.state.meta.errors[0]?.message : undefined}
            >
              {CATEGORY_CLASSES.map((value) => (
                <Chip
                  key={value}
                  label={CLASS_LABELS[value]}
                  selected={field.state.value === value}
                  onPress={() => field.handleChange(value)}
                />
              ))}
            </ChipGroup>
          )}
        </form.Field>
        <form.AppField name="isTailwheel">
          {(field) => <field.SwitchField label="Tailwheel" />}
        </form.AppField>
        <form.AppField name="isSimulator">
          {(field) => <field.SwitchField label="Simulator or training device" />}
        </form.AppField>
        <form.AppField name="requiresTypeRating">
          {(field) => <field.SwitchField label="Needs a type rating" />}
        </form.AppField>
        {onDelete && (
          <Button
            label="Delete aircraft"
            tone="danger"
            variant="ghost"
            size="small"
            onPress={onDelete}
          />
        )}
      </View>
    </Sheet>
  );
}
