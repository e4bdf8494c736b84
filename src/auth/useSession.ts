import { useBackend } from '@/api/BackendContext';

import type { Session } from './session';

export function useSession(): Session {
  return useBackend().session;
}
