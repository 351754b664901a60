import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useRef, useState, type ReactNode } from "react";
import { DiscardSheet } from "../components/ConfirmSheet";
import { goBack } from "../components/Header";
import { useAction } from "./useAction";

interface LeaveGuard {
  /** To render anywhere in the screen. */
  question: ReactNode;
  /** Leaves without asking, after a save. */
  leave: (navigate?: () => void) => void;
}

/**
 * Asks before the back arrow, a swipe or Android's back button drops unsaved changes.
 * `discard` clears what the form has stored, whenever it is left unsaved.
 */
export function useLeaveGuard(hasChanges: boolean, discard?: () => Promise<void>): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);

  const leaveUnsaved = useAction(async (action: NavigationAction) => {
    await discard?.();
    navigation.dispatch(action);
  });

  usePreventRemove(hasChanges || discard !== undefined, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else if (hasChanges) setHeldAction(action);
    else leaveUnsaved.run(action);
  });

  return {
    question: heldAction && (
      <DiscardSheet
        onConfirm={() => leaveUnsaved.run(heldAction)}
        onClose={() => setHeldAction(null)}
      />
    ),
    leave(navigate = goBack) {
      isSaved.current = true;
      navigate();
    },
  };
}
