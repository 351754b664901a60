import { ERROR_STATUS, Refusal, t } from "@plumbmark/shared";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = toRefusal(error);
  const hasHungUp = request.raw.readableAborted;
  if (code === "serverFault" && !hasHungUp) request.log.error({ err: error }, "A request failed");

  // A phone reads no answer until it has sent its whole body, so the rest is taken and thrown away.
  request.raw.unpipe().resume();
  reply.removeHeader("connection").status(ERROR_STATUS[code]).send({ code, message });
}

export function answerUnknownRoute(): never {
  throw new Refusal("notFound", t("server.unknownAddress"));
}

function toRefusal(error: FastifyError): Refusal {
  const { statusCode = ERROR_STATUS.serverFault } = error;
  if (error instanceof Refusal) return error;
  if (statusCode === ERROR_STATUS.tooLarge) {
    return new Refusal("tooLarge", t("server.requestTooLarge"));
  }
  if (statusCode < ERROR_STATUS.serverFault) {
    return new Refusal("invalid", t("server.unreadableRequest"));
  }
  return new Refusal("serverFault", t("server.fault"));
}
