import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

/** Holds back the close button, Android Back and the iOS swipe until `confirmLeave` is called. */
export function useLeaveConfirmation(shouldConfirm: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(shouldConfirm, ({ data }) => setHeldAction(data.action));

  return {
    isConfirming: heldAction !== null,
    cancelLeave: () => setHeldAction(null),
    confirmLeave: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
