import NetInfo from '@react-native-community/netinfo';

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection attempt fails. */
  onClose(): void;
}

export interface NetworkService {
  fetch(request: Request, signal: AbortSignal): Promise<Response>;
  /** Returns a function that closes the socket. */
  openSocket(url: string, protocols: string[], listeners: SocketListeners): () => void;
  /** `isConnected` is `null` while unknown. Returns a function that unsubscribes. */
  onConnectivityChange(listener: (isConnected: boolean | null) => void): () => void;
}

export function createDeviceNetwork(): NetworkService {
  // The app probes its own server, so NetInfo's probe of a third-party host is unnecessary.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (request, signal) => fetch(request, { signal }),
    openSocket(url, protocols, listeners) {
      const socket = new WebSocket(url, protocols);
      socket.onopen = listeners.onOpen;
      socket.onmessage = (event) => listeners.onMessage(event.data);
      socket.onclose = listeners.onClose;
      return () => socket.close();
    },
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected)),
  };
}
