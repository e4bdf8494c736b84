import type { Config } from '../config.js';

export type ReceiptVerifier = object;

export function createReceiptVerifier(config: Config): ReceiptVerifier {
  return { config };
}
