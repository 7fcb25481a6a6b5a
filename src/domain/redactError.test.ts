import { redactError } from './redactError';

class DuplicateTagError extends Error {}

const HERMES_FRAMES = [
  '    at saveTrees (address at index.android.bundle:1:48213)',
  '    at forEach (native)',
];

function createHermesError(message: string) {
  const error = new DuplicateTagError(message, { cause: 'Bearer secret' });
  error.stack = [`Error: ${message}`, ...HERMES_FRAMES].join('\n');
  return error;
}

it('replaces the message with the class name', () => {
  expect(redactError(createHermesError('tag T-014 is taken')).message).toBe('DuplicateTagError');
});

it.each([
  ['one line', 'tag T-014 is taken'],
  ['a line that resembles a frame', 'invalid note\n    at 12 Station Road 09:30:15'],
])('keeps only the frames of a stack whose message has %s', (_description, message) => {
  expect(redactError(createHermesError(message)).stack?.split('\n')).toEqual([
    'Error: DuplicateTagError',
    ...HERMES_FRAMES,
  ]);
});

it('drops the cause', () => {
  expect(redactError(createHermesError('request failed')).cause).toBeUndefined();
});

it('names only the type of a thrown value that is not an Error', () => {
  expect(redactError('robin@example.com').message).toBe('thrown value of type string');
});
