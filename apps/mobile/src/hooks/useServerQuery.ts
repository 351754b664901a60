import {
  failedMailsResponseSchema,
  invitationsResponseSchema,
  type FailedMail,
  type Invitation,
} from "@plumbmark/shared";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { z } from "zod";
import { useAccount } from "../providers/AccountProvider";
import { useProject } from "../providers/ProjectProvider";
import { ApiError } from "../services/http";

export interface ServerQuery<Data> {
  data: Data | undefined;
  /** Why the last try failed, in words. */
  error: string | undefined;
  reload: () => Promise<unknown>;
}

/** Reads what only the server has, whenever the screen comes to the front. */
function useServerQuery<Data>(
  path: string,
  schema: z.ZodType<Data>,
  isWanted = true,
): ServerQuery<Data> {
  const { api } = useAccount();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: ["server", path],
    queryFn: () => api.get(path, schema),
    enabled: isFocused && isWanted,
    throwOnError: (thrown) => !(thrown instanceof ApiError),
  });
  return { data, error: error?.message, reload: () => refetch() };
}

/** For admins: the invitations that are neither accepted nor withdrawn. */
export function useInvitations(isWanted = true): ServerQuery<{ invitations: Invitation[] }> {
  const { project } = useProject();
  return useServerQuery(`/projects/${project.id}/invitations`, invitationsResponseSchema, isWanted);
}

/** For admins. */
export function useFailedMails(): ServerQuery<{ mails: FailedMail[] }> {
  const { project } = useProject();
  return useServerQuery(`/projects/${project.id}/failed-mails`, failedMailsResponseSchema);
}
