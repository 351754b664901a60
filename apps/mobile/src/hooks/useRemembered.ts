import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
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
  const isNewerThanRead = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isNewerThanRead.current = false;
      readMemo(db, { key, schema }).then((stored) => {
        // A busy database may answer after the person has begun to type.
        if (!isNewerThanRead.current) setValue(stored);
      }, showError);
    }, [db, key, schema, showError]),
  );

  function remember(next: Value): void {
    isNewerThanRead.current = true;
    setValue(next);
    writeMemo(db, { key, schema }, next).catch(showError);
  }

  return [value, remember];
}
