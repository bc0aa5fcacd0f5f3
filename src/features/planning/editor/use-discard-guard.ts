import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface DiscardPrompt {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Holds back leaving the screen while `hasChanges`, and returns the props of the dialog that asks. */
export function useDiscardGuard(hasChanges: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  return {
    visible: pendingAction !== undefined,
    onCancel: () => setPendingAction(undefined),
    onConfirm() {
      setPendingAction(undefined);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
