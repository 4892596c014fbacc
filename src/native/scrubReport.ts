import type {ErrorEvent, Exception} from '@sentry/react-native';

const BUNDLE = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;
const ERROR_CLASS = /^(\w*(Error|Exception)|Refusal|Invariant Violation)$/;
const ERROR_CODE = /^[\w/-]{1,60}$/;

const matching = (pattern: RegExp, value: unknown) =>
  typeof value === 'string' && pattern.test(value) ? value : undefined;

const scrubException = ({type, mechanism, stacktrace}: Exception) => ({
  type: matching(ERROR_CLASS, type) ?? 'Error',
  mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
  stacktrace: {
    // A line of a message can be mistaken for a frame, so only the bundle's own are kept.
    frames: stacktrace?.frames
      ?.filter(frame => matching(BUNDLE, frame.filename))
      .map(({filename, lineno, colno}) => ({filename, lineno, colno})),
  },
});

/**
 * Rebuilds a report from the few fields that say what broke and where, so that
 * nothing a newer SDK adds gets through. Messages stay out: one can quote what a person wrote.
 */
export function scrubReport(
  report: ErrorEvent,
  {originalException}: {originalException?: unknown},
): ErrorEvent | null {
  if (!report.exception?.values?.length) {
    return null;
  }
  const {os, device} = report.contexts ?? {};

  return {
    type: undefined,
    event_id: report.event_id,
    timestamp: report.timestamp,
    level: report.level,
    platform: report.platform,
    environment: report.environment,
    release: report.release,
    dist: report.dist,
    sdk: report.sdk,
    debug_meta: report.debug_meta,
    tags: {code: matching(ERROR_CODE, Object(originalException).code)},
    contexts: {
      os: {name: os?.name, version: os?.version},
      device: {model: device?.model},
    },
    exception: {values: report.exception.values.map(scrubException)},
  };
}
