import type { Event } from '@bugsnag/expo';

const SENSITIVE_TEXT = [
  /** Quoted values with whitespace, which may be story text. Quoted identifiers stay. */
  /"[^"]*\s[^"]*"|“[^”]*”/g,
  /[^\s@]+@[^\s@]+/g,
  /\b[a-z]+:\/\/\S+/gi,
  /** Bearer tokens and other long random strings. */
  /[\w-]{32,}/g,
];

/** Removes quoted text, email addresses, URLs and tokens from the error messages of `event`. */
export function scrubCrashEvent(event: Pick<Event, 'errors' | 'clearMetadata'>): void {
  for (const error of event.errors) {
    for (const pattern of SENSITIVE_TEXT) {
      error.errorMessage = error.errorMessage.replace(pattern, '[redacted]');
    }
  }
  // Bugsnag attaches a thrown value that is not an Error under these section names.
  event.clearMetadata('ErrorUtils globalHandler');
  event.clearMetadata('promise rejection tracking');
}
