import { errorResponseSchema, t } from "@plumbmark/shared";
import type { z } from "zod";
import type { CoreDevice, HttpAnswer } from "../device";
import { isDiskFull } from "./diskFull";

/** How long a request may stay silent. It gets as long again whenever bytes move. */
const DEADLINE_MS = 45_000;
/** fetch tells of no progress in sending, so a body gets the time that it takes at 10 kB a second. */
const SLOWEST_BYTES_PER_MS = 10;

const RETRIED_STATUSES = [408, 429];
const WIFI_LOGIN_STATUS = 511;

type ApiErrorKind = "offline" | "signedOut" | "serverFault" | "refused";

/** A call that didn't succeed. The message is for the person. Only "refused" is final. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind, message: string) {
    super(message);
    this.kind = kind;
  }

  /** Whether the server answered, so that other calls are still worth making. */
  get isAnswer(): boolean {
    return this.kind === "serverFault" || this.kind === "refused";
  }
}

export function unreachable(): ApiError {
  return new ApiError("offline", t("sync.error.offline"));
}

export function isNoAnswer(error: unknown): boolean {
  return error instanceof ApiError && !error.isAnswer;
}

export type Headers = Record<string, string>;

/** Runs a request, and gives it up as offline when it fails or stays silent past the deadline. */
export async function withDeadline(
  { clock }: CoreDevice,
  request: (signal: AbortSignal, extendDeadline: () => void) => Promise<HttpAnswer>,
  extraMs = 0,
): Promise<HttpAnswer> {
  const controller = new AbortController();
  let cancelTimer = clock.after(DEADLINE_MS + extraMs, () => controller.abort());
  try {
    return await request(controller.signal, () => {
      cancelTimer();
      cancelTimer = clock.after(DEADLINE_MS, () => controller.abort());
    });
  } catch (error) {
    throw isDiskFull(error) ? error : unreachable();
  } finally {
    cancelTimer();
  }
}

/** A POST when there is a body, else a GET. */
export function sendJson(
  device: CoreDevice,
  path: string,
  body?: object,
  headers: Headers = {},
): Promise<HttpAnswer> {
  const json = body && JSON.stringify(body);
  async function request(signal: AbortSignal, onProgress: () => void): Promise<HttpAnswer> {
    const response = await device.fetch(device.apiUrl + path, {
      method: json ? "POST" : "GET",
      headers: json ? { ...headers, "content-type": "application/json" } : headers,
      body: json,
      signal,
      onProgress,
    });
    return { status: response.status, body: await response.text() };
  }
  return withDeadline(device, request, (json?.length ?? 0) / SLOWEST_BYTES_PER_MS);
}

function parseBody<Value>(schema: z.ZodType<Value>, { body }: HttpAnswer): Value | undefined {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

/** A final no from our own server, not from a Wi-Fi login page. */
export function isRefusal(answer: HttpAnswer): boolean {
  const { status } = answer;
  const isFinal = status >= 400 && status < 500 && !RETRIED_STATUSES.includes(status);
  return isFinal && parseBody(errorResponseSchema, answer) !== undefined;
}

/** The answer's value. A reply that isn't ours, such as a Wi-Fi login page, counts as offline. */
export function readAnswer<Value>(schema: z.ZodType<Value>, answer: HttpAnswer): Value {
  if (answer.status === WIFI_LOGIN_STATUS) throw unreachable();
  if (answer.status >= 500) throw new ApiError("serverFault", t("sync.error.serverFault"));
  if (answer.status >= 400) {
    const error = parseBody(errorResponseSchema, answer);
    if (!error) throw unreachable();
    throw new ApiError(isRefusal(answer) ? "refused" : "serverFault", error.message);
  }
  const value = parseBody(schema, answer);
  if (value === undefined) throw unreachable();
  return value;
}
