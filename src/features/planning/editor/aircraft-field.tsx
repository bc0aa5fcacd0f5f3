import { useState, type ReactElement } from 'react';

import { useFieldBinding } from '@/components/form/form-context';
import { ListRow } from '@/components/list-row';
import { OptionCard } from '@/components/option-card';
import { Sheet } from '@/components/sheet';
import { AIRCRAFT, findAircraft } from '@/features/aircraft';

/** The form field for an aircraft ID. */
export function AircraftField(): ReactElement {
  const { value, onChange } = useFieldBinding<string>();
  const [isOpen, setIsOpen] = useState(false);
  const aircraft = findAircraft(value);
  return (
    <>
      <ListRow
        title={aircraft?.name ?? 'Choose an aircraft'}
        subtitle={aircraft?.variant}
        leading={aircraft && <aircraft.Drawing width={88} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Aircraft" onClose={() => setIsOpen(false)}>
        {AIRCRAFT.map(({ id, name, variant, Drawing }) => (
          <OptionCard
            key={id}
            title={name}
            subtitle={variant}
            leading={<Drawing width={72} />}
            selected={id === value}
            onPress={() => {
              if (id !== value) onChange(id);
              setIsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
