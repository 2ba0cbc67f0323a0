import * as Sentry from '@sentry/react-native';
import type { CrashReports } from '../signals';

/** Any message may quote a job or a token, so an error keeps only its type and stack. */
const withoutMessage = (exception: Sentry.Exception): Sentry.Exception => ({
  type: exception.type,
  mechanism: exception.mechanism,
  stacktrace: {
    // Sentry mistakes a later line of a message for a frame with no line number.
    frames: exception.stacktrace?.frames?.filter(frame => frame.lineno),
  },
});

/** Names what may leave the phone, so that a field new to the SDK stays behind. */
function beforeSend(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  // The SDK also makes events of its own, counting calls to native modules.
  if (!event.exception?.values) {
    return null;
  }
  const { app, device, os, react_native_context } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, device, os, react_native_context },
    exception: { values: event.exception.values.map(withoutMessage) },
  };
}

export function createCrashReports(dsn: string | undefined): CrashReports {
  if (!dsn) {
    return { capture() {} };
  }

  // Native crashes bypass `beforeSend`, so nothing personal is gathered at all.
  // No sample rate is set: even 0 would install tracing or replay.
  Sentry.init({
    dsn,
    beforeSend,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
  return {
    capture(error) {
      Sentry.captureException(error);
    },
  };
}
