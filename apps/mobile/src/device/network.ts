import type { Stop } from "./system";

export interface HttpRequest {
  method: "GET" | "POST";
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  /** Called whenever a part of the answer arrives. */
  onProgress?: () => void;
}

/** The part of the standard fetch that the app uses, and news of progress. */
export type Fetch = (
  url: string,
  request: HttpRequest,
) => Promise<{ status: number; text(): Promise<string> }>;

export interface Network {
  /** Only a hint: Wi-Fi with no uplink counts as connected. */
  onChange(listener: (isConnected: boolean) => void): Stop;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  /** The file to send or to write, relative to the documents folder. */
  path: string;
  signal: AbortSignal;
  /** From 0 to 1. Called whenever bytes move, so silence means that the transfer has stalled. */
  onProgress: (fraction: number) => void;
}

export interface HttpAnswer {
  status: number;
  body: string;
}

/** Both give the server's answer whatever its status, and throw when there is none or on abort. */
export interface Transfers {
  /** Posts a multipart form: the fields, then the file as the part "file". */
  upload(transfer: Transfer & { fields: Record<string, string> }): Promise<HttpAnswer>;
  /** Makes missing folders and replaces the file. After any status but 200 the file is rubbish. */
  download(transfer: Transfer): Promise<{ status: number }>;
}
