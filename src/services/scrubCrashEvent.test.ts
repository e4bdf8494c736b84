import { scrubCrashEvent } from './scrubCrashEvent';

it.each([
  ['No account for marta@example.com', 'No account for [redacted]'],
  [`Bearer ${'a1B2'.repeat(11)} expired`, 'Bearer [redacted] expired'],
  ['Cannot open https://balladry.test/join/K7M4QX', 'Cannot open [redacted]'],
  ['Cannot render "The goose won the election."', 'Cannot render [redacted]'],
  ['Property "title" is undefined', 'Property "title" is undefined'],
])('scrubs %s', (errorMessage, expectedMessage) => {
  const error = { errorClass: 'Error', errorMessage, stacktrace: [], type: 'expojs' };

  scrubCrashEvent({ errors: [error], clearMetadata: jest.fn() });

  expect(error.errorMessage).toBe(expectedMessage);
});
