import type { AppContext, Services } from '../src/context.js';

export function createStandIns(): Partial<Services> {
  return {};
}

export async function seedTestLogins(_context: AppContext): Promise<void> {}
