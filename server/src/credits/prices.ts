import type { AssetKind } from '../assets/tables.js';

export const MONTHLY_ALLOWANCE = { free: 25, pro: 250 } as const;

export const CREDIT_COSTS: Record<AssetKind, number> = { remix: 10, illustration: 5, video: 20 };
