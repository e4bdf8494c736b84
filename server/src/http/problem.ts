import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  REQUEST_INVALID: 400,
  UNAUTHENTICATED: 401,
  BANNED: 403,
  CREATOR_REQUIRED: 403,
  PARTICIPANT_REQUIRED: 403,
  PRO_REQUIRED: 403,
  NOT_FOUND: 404,
  NO_ROOM_AVAILABLE: 404,
  CONSECUTIVE_AUTHOR: 409,
  INSUFFICIENT_CREDITS: 409,
  INVITE_ONLY_REQUIRED: 409,
  LOCK_LIMIT_REACHED: 409,
  LOCK_NOT_HELD: 409,
  OWN_CONTENT: 409,
  ROOM_LOCKED: 409,
  ROOM_NOT_OPEN: 409,
  ROOM_NOT_REVEALED: 409,
  SONG_NOT_READY: 409,
  PAYLOAD_TOO_LARGE: 413,
  PHOTO_TOO_LARGE: 413,
  RANGE_NOT_SATISFIABLE: 416,
  CONTENT_REJECTED: 422,
  DISPLAY_NAME_INVALID: 422,
  EMAIL_CODE_INVALID: 422,
  INVITE_CODE_INVALID: 422,
  LINK_INVALID: 422,
  PHOTO_CORRUPT: 422,
  PHOTO_EXPLICIT: 422,
  PHOTO_TOO_MANY_PIXELS: 422,
  PHOTO_UNSUPPORTED_FORMAT: 422,
  RECEIPT_INVALID: 422,
  SEED_INVALID: 422,
  SENTENCE_INVALID: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  BILLING_UNAVAILABLE: 503,
  EMAIL_UNAVAILABLE: 503,
  MEDIA_UNAVAILABLE: 503,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export function getErrorStatus(code: ErrorCode): number {
  return STATUS_BY_ERROR_CODE[code];
}

/** A refusal that reaches the client as a problem document. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(detail);
  }
}

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    detail: z.string(),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document.' });

export type Problem = z.infer<typeof problemSchema>;
