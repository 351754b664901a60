import { pullResponseSchema, receiptSchema, t, uploadResponseSchema } from "@plumbmark/shared";
import type {
  PullResponse,
  PushItem,
  PushResponse,
  PushResult,
  RowsByEntity,
  UploadFields,
} from "@plumbmark/shared";
import { z } from "zod";
import type { CoreDevice, HttpAnswer, Transfer } from "../device";
import { ApiError, readAnswer, sendJson, unreachable, withDeadline } from "./http";
import type { Session } from "./session";

type OnProgress = Transfer["onProgress"];

/** The server, as one signed-in person reaches it. Every call may throw an ApiError. */
export interface Api {
  get<Value>(path: string, schema: z.ZodType<Value>): Promise<Value>;
  post<Value>(path: string, body: object, schema: z.ZodType<Value>): Promise<Value>;
  push(projectId: string, items: PushItem[]): Promise<PushResponse>;
  pull(projectId: string, since?: string): Promise<PullResponse>;
  upload(fields: UploadFields, path: string, onProgress: OnProgress): Promise<void>;
  download(url: string, path: string, onProgress: OnProgress): Promise<void>;
}

// The server checked each row when it stored it. Checking them again would double a download's time.
const pageSchema = pullResponseSchema.extend({ rows: z.custom<RowsByEntity>(Boolean) });
const resultsSchema = z.object({
  results: z.array(receiptSchema.extend({ row: z.custom<PushResult["row"]>(Boolean).optional() })),
});

// Put after the server's address, anything else could carry the token to another host or route.
const MEDIA_PATH = /^\/media(\/\w[\w.-]*)+$/;

/** A Wi-Fi login page answers 200 to anything. No file of ours is empty or starts with a tag. */
function isWebPage(start: Uint8Array): boolean {
  return /^(\xEF\xBB\xBF)?\s*(<|$)/.test(String.fromCharCode(...start));
}

export function createApi(device: CoreDevice, session: Session): Api {
  async function get<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
    return readAnswer(
      schema,
      await session.authorize((headers) => sendJson(device, path, undefined, headers)),
    );
  }

  function transfer(
    address: string,
    path: string,
    report: OnProgress,
    run: (transfer: Transfer) => Promise<HttpAnswer>,
  ): Promise<HttpAnswer> {
    return session.authorize((headers) =>
      withDeadline(device, (signal, extendDeadline) => {
        function onProgress(fraction: number): void {
          extendDeadline();
          report(fraction);
        }
        return run({ url: device.apiUrl + address, headers, path, signal, onProgress });
      }),
    );
  }

  return {
    get,
    async post(path, body, schema) {
      return readAnswer(
        schema,
        await session.authorize((headers) => sendJson(device, path, body, headers)),
      );
    },
    async push(projectId, items) {
      // The server corrects edit times by sentAt, so a resend after a refresh needs its own.
      const answer = await session.authorize((headers) =>
        sendJson(
          device,
          "/sync/push",
          { projectId, items, sentAt: device.clock.now().toISOString() },
          headers,
        ),
      );
      return readAnswer(resultsSchema, answer);
    },
    pull(projectId, since) {
      const sinceQuery = since === undefined ? "" : `&since=${encodeURIComponent(since)}`;
      return get(`/sync/pull?projectId=${projectId}${sinceQuery}`, pageSchema);
    },
    async upload(fields, path, onProgress) {
      const answer = await transfer("/media", path, onProgress, (file) =>
        device.transfers.upload({ ...file, fields }),
      );
      readAnswer(uploadResponseSchema, answer);
    },
    async download(url, path, onProgress) {
      if (!MEDIA_PATH.test(url)) throw new ApiError("refused", t("sync.error.serverFault"));
      const { status } = await transfer(url, path, onProgress, async (file) => ({
        ...(await device.transfers.download(file)),
        body: "",
      }));
      if (status !== 200) throw new ApiError("serverFault", t("sync.error.serverFault"));
      const start = await device.files.readStart(device.files.uriOf(path), 1_000);
      if (isWebPage(start)) throw unreachable();
    },
  };
}
