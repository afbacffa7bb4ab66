import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

// A saved form leaves with `popTo` or `replace`, and a removed project's screens with `reset`.
const UNGUARDED_ACTION_TYPES = ['POP_TO', 'REPLACE', 'RESET'];

/** Asks before the user dismisses a screen that holds unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (UNGUARDED_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
