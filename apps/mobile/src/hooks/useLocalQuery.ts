import type { EntityName, Rows } from "@plumbmark/shared";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Db, Topic } from "../db/database";
import { getRow } from "../db/rows";
import { useAccount } from "../providers/AccountProvider";

interface LocalQueryOptions {
  /** What it reads besides synced rows. */
  topic?: Topic;
  /** Goes on showing the last key's answer while the new key's is read. */
  keepsPrevious?: boolean;
}

/**
 * Reads the phone's database, and again after each write. Undefined until the first answer.
 * A screen that lies under another waits with reading again until it is back in front.
 */
export function useLocalQuery<Data>(
  key: unknown[],
  read: (db: Db) => Promise<Data>,
  { topic = "rows", keepsPrevious = false }: LocalQueryOptions = {},
): Data | undefined {
  const { database } = useAccount();
  const isFocused = useIsFocused();
  const { data } = useQuery<Data>({
    queryKey: ["local", topic, ...key],
    queryFn: () => read(database.db),
    enabled: (query) => isFocused || query.state.data === undefined,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    staleTime: Infinity,
    throwOnError: true,
  });
  return data;
}

/** One row, even a deleted one. Null when the phone doesn't have it. */
export function useRow<E extends EntityName>(
  entity: E,
  id: string | null,
): Rows[E] | null | undefined {
  return useLocalQuery(["row", entity, id], async (db) =>
    id === null ? null : getRow(db, entity, id),
  );
}
