/** Such as "    at saveTrees (address at index.android.bundle:1:48213)". */
const STACK_FRAME_PATTERN = /^ +at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns a new error with only the class name and stack frames of `error`. A message, cause or
 * other property can hold a tag, an e-mail address or a session token.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown value of type ${typeof error}`);
  const className = error.constructor.name;
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(className);
  redactedError.stack = [`Error: ${className}`, ...frames].join('\n');
  return redactedError;
}
