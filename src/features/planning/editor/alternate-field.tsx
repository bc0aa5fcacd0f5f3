import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { useFieldBinding } from '@/components/form/form-context';
import { ListRow } from '@/components/list-row';

import type { Waypoint } from '../plan';
import { WaypointSheet } from './waypoint-sheet';

/** The form field for an optional alternate airport. */
export function AlternateField({
  destination,
}: {
  destination: Waypoint | undefined;
}): ReactElement {
  const { value, onChange } = useFieldBinding<Waypoint | undefined>();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={value ? `Alternate ${value.ident}` : 'Add an alternate'}
        subtitle={value?.name ?? 'Its fuel is added to the total'}
        icon="airplane-arrival"
        tone="violet"
        onPress={() => setIsOpen(true)}
      />
      {value && (
        <Button
          label="Remove alternate"
          variant="ghost"
          size="small"
          onPress={() => onChange(undefined)}
        />
      )}
      <WaypointSheet
        visible={isOpen}
        title="Choose an alternate"
        isAirportOnly
        origin={destination}
        onClose={() => setIsOpen(false)}
        onSelect={(waypoint) => {
          onChange(waypoint);
          setIsOpen(false);
        }}
      />
    </>
  );
}
