import { skipToken, useQuery } from "@tanstack/react-query";
import type { Download } from "../db/schema";
import { useAccount } from "../providers/AccountProvider";

export const RETRY_INTERVAL_MS = 10_000;

export interface DownloadState {
  /** Under the documents folder, once the file is whole on the phone. */
  path: string | undefined;
  hasFailed: boolean;
}

/** One of the server's files. It is fetched if need be, and tried again while it is on screen. */
export function useDownload(download: Download | null): DownloadState {
  const { downloader } = useAccount().sync.transfers;
  const { data, errorUpdateCount } = useQuery({
    queryKey: ["download", download?.url],
    queryFn: download ? () => downloader.fetch(download) : skipToken,
    staleTime: Infinity,
    refetchInterval: (query) => (query.state.data === undefined ? RETRY_INTERVAL_MS : false),
  });
  return { path: data, hasFailed: data === undefined && errorUpdateCount > 0 };
}
