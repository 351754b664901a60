import { errorResponseSchema, t } from "@plumbmark/shared";
import type { z } from "zod";
import type { CoreDevice, HttpAnswer } from "../device";
import { isDiskFull } from "./diskFull";

/** How long a request may stay silent. A transfer gets as long again whenever bytes move. */
const DEADLINE_MS = 45_000;

const RETRIED_STATUSES = [408, 429];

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

export type Headers = Record<string, string>;

/** Runs a request, and gives it up as offline when it fails or stays silent past the deadline. */
export async function withDeadline(
  { clock }: CoreDevice,
  request: (signal: AbortSignal, extendDeadline: () => void) => Promise<HttpAnswer>,
): Promise<HttpAnswer> {
  const controller = new AbortController();
  let cancelTimer = clock.after(DEADLINE_MS, () => controller.abort());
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
  return withDeadline(device, async (signal) => {
    const response = await device.fetch(device.apiUrl + path, {
      method: body ? "POST" : "GET",
      headers: body ? { ...headers, "content-type": "application/json" } : headers,
      body: body && JSON.stringify(body),
      signal,
    });
    return { status: response.status, body: await response.text() };
  });
}

function parseBody<Value>(schema: z.ZodType<Value>, { body }: HttpAnswer): Value | undefined {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

/** A 401 from our own server, not from a Wi-Fi login page. */
export function isUnauthorized(answer: HttpAnswer): boolean {
  return answer.status === 401 && parseBody(errorResponseSchema, answer) !== undefined;
}

/** The answer's value. A reply that isn't ours, such as a Wi-Fi login page, counts as offline. */
export function readAnswer<Value>(schema: z.ZodType<Value>, answer: HttpAnswer): Value {
  if (answer.status >= 500) throw new ApiError("serverFault", t("sync.error.serverFault"));
  if (answer.status >= 400) {
    const error = parseBody(errorResponseSchema, answer);
    if (!error) throw unreachable();
    throw new ApiError(
      RETRIED_STATUSES.includes(answer.status) ? "serverFault" : "refused",
      error.message,
    );
  }
  const value = parseBody(schema, answer);
  if (value === undefined) throw unreachable();
  return value;
}
