import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isSessionActive`, the header's button, the iOS swipe and Android's back button call
 * `onBack` and keep the screen, whose setup view shares its route with the session.
 */
export function useBackToSetup(isSessionActive: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isSessionActive, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
