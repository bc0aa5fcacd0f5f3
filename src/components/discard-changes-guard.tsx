import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Dialog } from './dialog';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** Read when the screen is left, so a save can leave before the form has rendered again. */
  savedRef: { current: boolean };
}

/** Asks before a back button or gesture throws away what was typed. */
export function DiscardChangesGuard({
  hasChanges,
  savedRef,
}: DiscardChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) =>
    savedRef.current ? navigation.dispatch(data.action) : setPendingAction(data.action),
  );

  return (
    <Dialog
      visible={pendingAction !== undefined}
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      tone="danger"
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(undefined)}
    />
  );
}
