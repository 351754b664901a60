import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { readMemo, writeMemo, type Memo } from "../db/memos";
import { useAccount } from "../providers/AccountProvider";
import { useShowError } from "./useAction";

/**
 * Like useState, but the value outlives the screen and the app. It is read whenever the screen
 * comes to the front: undefined until then, and null if nothing is remembered.
 */
export function useRemembered<Value>({
  key,
  schema,
}: Memo<Value>): [Value | null | undefined, (value: Value) => void] {
  const { db } = useAccount().database;
  const showError = useShowError();
  const [value, setValue] = useState<Value | null>();

  useFocusEffect(
    useCallback(() => {
      readMemo(db, { key, schema }).then(setValue, showError);
    }, [db, key, schema, showError]),
  );

  function remember(next: Value): void {
    setValue(next);
    writeMemo(db, { key, schema }, next).catch(showError);
  }

  return [value, remember];
}
