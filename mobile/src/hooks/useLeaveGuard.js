import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * Holds the screen while it has `unsaved` work, and gives the props for a LeaveDialog.
 * `intercept` may take a try at leaving for itself, by returning true.
 */
export function useLeaveGuard(unsaved, intercept) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(unsaved, ({ data }) => {
    if (!intercept?.()) setHeldAction(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return {
    visible: Boolean(heldAction),
    onCancel: () => setHeldAction(null),
    onConfirm() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
