import { useState } from "react";
import { useAction, type Action } from "./useAction";

/** An action whose failure stays in the form, for an ErrorStrip, until the next try. */
export function useSubmit(submit: () => Promise<unknown>): Action & { error: string | null } {
  const [error, setError] = useState<string | null>(null);
  const action = useAction(() => {
    setError(null);
    return submit();
  }, setError);
  return { ...action, error };
}
