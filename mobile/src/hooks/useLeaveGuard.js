import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { holdBrowserExits } from '@/utils/browserExit';
import { goBack } from '@/utils/navigation';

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

  useEffect(() => (unsaved ? holdBrowserExits(goBack) : undefined), [unsaved]);

  return {
    visible: Boolean(heldAction),
    onCancel: () => setHeldAction(null),
    onConfirm() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
