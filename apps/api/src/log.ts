import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyBaseLogger, FastifyRequest } from "fastify";
import { pino } from "pino";

export type Log = FastifyBaseLogger;

export function createLog(level: string): Log {
  return pino({ level, serializers: { req: describeRequest, err: describeError } });
}

// The route's pattern and not the address, which may hold a link's token.
function describeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

// Drizzle's own error quotes the query's values, and PostgreSQL's details quote whole rows.
function describeError(thrown: unknown): object {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}
