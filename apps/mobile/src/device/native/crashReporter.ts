import * as Sentry from "@sentry/react-native";
import type { CrashReporter } from "../system";

/** A stack starts with its message, and Sentry takes any line of it with a slash for a frame. */
function isCode(frame: Sentry.StackFrame, message: string): boolean {
  return frame.colno !== undefined && !message.includes(`\n${frame.function}`);
}

/** An error's message may quote what someone typed, as a failed SQL statement's does. */
function withoutMessage({
  type,
  value = "",
  stacktrace,
  mechanism,
}: Sentry.Exception): Sentry.Exception {
  const message = value.replace(/\n\s+/g, "\n");
  return {
    type,
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => isCode(frame, message)) },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Lists what may be sent, so that nothing a later Sentry adds gets out unseen. */
function anonymous(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user && { id: event.user.id },
    tags: { projectId: event.tags?.projectId },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(withoutMessage) },
  };
}

/** Without a DSN Sentry is never started, and each of these calls does nothing. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes skip beforeSend, so addresses and log lines must never be collected.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeSend: anonymous,
    });
  }
  return {
    tagUser: (id) => Sentry.setUser(id === null ? null : { id }),
    tagProject: (projectId) => Sentry.setTag("projectId", projectId ?? "none"),
    report: (error) => void Sentry.captureException(error),
  };
}
