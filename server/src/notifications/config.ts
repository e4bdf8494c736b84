import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

function isPrivateKey(pem: string): boolean {
  try {
    createPrivateKey(pem);
    return true;
  } catch {
    return false;
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Environment files that allow no line break in a value hold PEM text with `\n` escapes. */
export const pemSchema = z.string().transform((pem) => pem.replaceAll('\\n', '\n'));

export const privateKeySchema = pemSchema.refine(
  isPrivateKey,
  'Expected a private key in PEM format',
);

const serviceAccountSchema = z.object(
  { project_id: z.string(), client_email: z.string(), private_key: privateKeySchema },
  'Expected the JSON of a service account key',
);

export const serviceAccountJsonSchema = z.string().transform(parseJson).pipe(serviceAccountSchema);

export const pushConfigShape = {
  APNS_PRIVATE_KEY: privateKeySchema.optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().default('app.balladry'),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  FCM_SERVICE_ACCOUNT: serviceAccountJsonSchema.optional(),
};

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;
