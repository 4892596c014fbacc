// Firestore's SDK takes a stack trace before every request, in case it fails, and Jest would look each line up in source maps.
const mapped = Error.prepareStackTrace;
Error.prepareStackTrace = (error, frames) =>
  /@google-cloud|@grpc|google-gax/.test(frames[0]?.getFileName())
    ? [String(error), ...frames].join('\n    at ')
    : mapped(error, frames);
