import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { pemSchema, privateKeySchema, serviceAccountJsonSchema } from '../notifications/config.js';

function isCertificate(pem: string): boolean {
  try {
    new X509Certificate(pem);
    return true;
  } catch {
    return false;
  }
}

export const billingConfigShape = {
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ROOT_CERTIFICATE: pemSchema
    .refine(isCertificate, 'Expected a certificate in PEM format')
    .optional(),
  APP_STORE_BUNDLE_ID: z.string().default('app.balladry'),
  PLAY_SERVICE_ACCOUNT: serviceAccountJsonSchema.optional(),
  PLAY_PACKAGE_NAME: z.string().default('app.balladry'),
};
