import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { authenticateToken } from '../auth/authentication.js';
import type { AppContext } from '../context.js';
import { toApiError } from '../http/errorHandler.js';
import { ApiError, getErrorStatus } from '../http/problem.js';
import { subscribeToEvents } from './eventSubscriber.js';
import { createSocketRegistry } from './socketRegistry.js';

const SOCKET_PATH = '/ws';
const BEARER_PROTOCOLS = /^bearer\s*,\s*(\S+)$/;
/** Clients send no messages, so only control frames need to fit. */
const MAX_FRAME_BYTES = 1024;
const PING_INTERVAL_MS = 30_000;

function refuseUpgrade(connection: Duplex, error: unknown): void {
  const status = getErrorStatus(toApiError(error).code);
  connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    connection.destroy(),
  );
}

/** Returns a function that closes every socket and the event subscription. */
export async function startSocketServer(
  context: AppContext,
  httpServer: Server,
): Promise<() => Promise<void>> {
  const registry = createSocketRegistry();
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: () => 'bearer',
  });

  async function acceptUpgrade(
    request: IncomingMessage,
    connection: Duplex,
    head: Buffer,
  ): Promise<void> {
    if (request.url !== SOCKET_PATH) throw new ApiError('NOT_FOUND', `Expected ${SOCKET_PATH}`);
    const token = BEARER_PROTOCOLS.exec(request.headers['sec-websocket-protocol'] ?? '')?.[1];
    const user = await authenticateToken(context, token);
    socketServer.handleUpgrade(request, connection, head, (socket) => {
      socket.on('error', () => socket.terminate());
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      registry.addSocket(user.id, socket);
    });
  }

  function pingSockets(): void {
    for (const socket of socketServer.clients) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
  }

  /** Clients reconnect and refetch. */
  function terminateSockets(): void {
    for (const socket of socketServer.clients) socket.terminate();
  }

  const unsubscribe = await subscribeToEvents(context, {
    handleMessage: registry.deliverMessage,
    handleGap: terminateSockets,
  });
  const pingTimer = setInterval(pingSockets, PING_INTERVAL_MS);
  httpServer.on('upgrade', (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    acceptUpgrade(request, connection, head).catch((error) => refuseUpgrade(connection, error));
  });

  return async () => {
    clearInterval(pingTimer);
    socketServer.close();
    terminateSockets();
    await unsubscribe();
  };
}
