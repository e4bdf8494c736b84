import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';

import { createBackend } from './backend';
import { BackendContext, useBackend } from './BackendContext';
import { monitorConnection } from './monitorConnection';
import { synchronizeCache } from './synchronizeCache';

function BackendConnection(): null {
  const services = useServices();
  const backend = useBackend();
  const isRestoring = useIsRestoring();

  useEffect(() => monitorConnection(services, backend), [services, backend]);
  // An account change during the restore would be overwritten by the previous account's data.
  useEffect(
    () => (isRestoring ? undefined : synchronizeCache(services, backend)),
    [isRestoring, services, backend],
  );
  return null;
}

export function BackendProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [backend] = useState(() => createBackend(services));

  return (
    <BackendContext value={backend}>
      <PersistQueryClientProvider
        client={backend.queryClient}
        persistOptions={backend.persistOptions}
      >
        <BackendConnection />
        {children}
      </PersistQueryClientProvider>
    </BackendContext>
  );
}
