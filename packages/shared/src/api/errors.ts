import { z } from "zod";

/** Every error that the server answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  wrongPassword: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  readOnly: 409,
  linkExpired: 410,
  tooLarge: 413,
  unreadableFile: 422,
  tooManyAttempts: 429,
  serverFault: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

// The code is any text, so that an older app can still read a newer server's message.
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

/** A rule said no. The message is for the person who asked. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
