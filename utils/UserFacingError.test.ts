import { getErrorMessage, UserFacingError } from './UserFacingError';

it('returns the message of a UserFacingError unchanged', () => {
  const actual = getErrorMessage(new UserFacingError('The limit is 200.'), "Couldn't import.");
  expect(actual).toBe('The limit is 200.');
});

it.each([
  ['EIO: Input/output error', "This device's storage isn't responding"],
  ['open failed: EACCES (Permission denied)', 'This device refused access'],
  ['ENOENT: No such file or directory', 'A file is missing'],
  ['java.lang.OutOfMemoryError', 'This device ran out of memory'],
  ['index is undefined', 'Something unexpected happened'],
])('explains "%s" before quoting it', (message, cause) => {
  const actual = getErrorMessage(new Error(message), "Couldn't import.");
  expect(actual).toBe(`Couldn't import. ${cause} (${message}).`);
});
