import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';

import {Button} from 'components/content/Button';
import {Dialog} from 'components/content/Dialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before any navigation, the dismiss gesture and Android back included, removes the enclosing screen. */
export function DiscardGuard({hasUnsavedChanges}: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({data}) => setPendingAction(data.action));

  function discardChanges(action: NavigationAction): void {
    setPendingAction(null);
    navigation.dispatch(action);
  }

  return (
    pendingAction && (
      <Dialog
        title="Discard your changes?"
        message="They have not been saved."
        closeLabel="Keep editing"
        onClose={() => setPendingAction(null)}>
        <Button variant="destructive" label="Discard" onPress={() => discardChanges(pendingAction)} />
      </Dialog>
    )
  );
}
