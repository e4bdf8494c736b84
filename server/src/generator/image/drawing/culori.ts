import { createRequire } from 'node:module';
import type * as Culori from 'culori';

/** The CommonJS entry point is one file, and loads in a tenth of the time of the ES modules. */
export const { formatHex, formatHex8, interpolate, oklch, rgb, wcagContrast }: typeof Culori =
  createRequire(import.meta.url)('culori');
