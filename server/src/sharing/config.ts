import { z } from 'zod';

const SHA256_FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

export const sharingConfigShape = {
  APPLE_APP_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, 'expected <team id>.<bundle id>')
    .optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim().toUpperCase()))
    .pipe(z.array(z.string().regex(SHA256_FINGERPRINT, 'expected a SHA-256 fingerprint')))
    .optional(),
  APP_STORE_URL: z.httpUrl().optional(),
  PLAY_STORE_URL: z.httpUrl().optional(),
};
