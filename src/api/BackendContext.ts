import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { Backend } from './backend';
import type { ApiClient } from './client';

export const BackendContext = createContext<Backend | null>(null);

export function useBackend(): Backend {
  return useRequiredContext(BackendContext, 'BackendContext');
}

export function useApi(): ApiClient {
  return useBackend().api;
}
