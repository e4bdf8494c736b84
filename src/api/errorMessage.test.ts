import '@/i18n';

import { getErrorMessage } from './errorMessage';
import { createResponseError } from './failure';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';

it.each([
  ['a known code', createResponseError(422, { code: 'CONTENT_REJECTED' }), 'Try another line.'],
  ['a code from a newer server', createResponseError(409, { code: 'NEW_CODE' }), GENERIC_MESSAGE],
  ['an HTML error page', createResponseError(500, '<html></html>'), GENERIC_MESSAGE],
  ['a programming error', new TypeError('undefined is not a function'), GENERIC_MESSAGE],
])('words %s for the user', (_description, error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});
