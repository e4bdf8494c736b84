import { randomUUID } from 'node:crypto';

import type { SocketEvent, User } from '@/api/types';
import type { SocketListeners } from '@/services/network';

import { defaultHandlers } from './defaultHandlers';
import { matchPath, Refusal, type Handler } from './handler';
import { buildDefaultTaste } from './radioHandlers';
import { appendSentence, buildStoredRoom, type StoredRoom } from './storedRoom';

interface RecordedRequest {
  /** For example `POST /rooms/{id}/lock`. */
  route: string;
  body: unknown;
  headers: Headers;
  query: URLSearchParams;
}

/** An in-memory stand-in for the API. A user's bearer token is the user's id. */
export class FakeServer {
  readonly users = new Map<string, User>();
  readonly rooms = new Map<string, StoredRoom>();
  readonly sockets = new Set<SocketListeners>();
  /** The account whose token `renderApp` stores on the device. */
  readonly user = this.addUser({ displayName: 'Quiet Heron' });
  isReachable = true;
  private readonly requests: RecordedRequest[] = [];
  private handlers = defaultHandlers;

  constructor(handlers: Handler[] = []) {
    this.addHandlers(...handlers);
  }

  /** These take precedence over earlier handlers of the same route. */
  addHandlers(...handlers: Handler[]): void {
    this.handlers = [...handlers, ...this.handlers];
  }

  addUser(overrides: Partial<User> = {}): User {
    const user: User = {
      id: randomUUID(),
      isGuest: true,
      displayName: `Writer ${this.users.size + 1}`,
      email: null,
      pro: false,
      credits: 25,
      creditsResetAt: '2099-02-01T00:00:00.000Z',
      tasteVector: buildDefaultTaste(),
      hasAcceptedRules: true,
      createdAt: new Date().toISOString(),
      ...overrides,
    };
    this.users.set(user.id, user);
    return user;
  }

  /** The room gets "Sentence 1." from the narrator, then "Sentence 2." and so on from strangers. */
  addRoom({ sentenceCount = 1, ...overrides }: Partial<StoredRoom> = {}): StoredRoom {
    const room = buildStoredRoom(overrides);
    for (let index = 0; index < sentenceCount; index += 1) {
      appendSentence(room, `Sentence ${index + 1}.`, index === 0 ? undefined : this.addUser());
    }
    this.rooms.set(room.id, room);
    return room;
  }

  getRoom(roomId: string): StoredRoom {
    const room = this.rooms.get(roomId);
    if (!room) throw new Refusal(404, 'NOT_FOUND');
    return room;
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  emitEvent(event: SocketEvent): void {
    this.sockets.forEach((socket) => socket.onMessage(JSON.stringify(event)));
  }

  closeSockets(): void {
    this.sockets.forEach((socket) => socket.onClose());
    this.sockets.clear();
  }

  openSocket(token: string | undefined, socket: SocketListeners): () => void {
    const handshake = setTimeout(() => {
      if (!this.isReachable || !this.users.has(token ?? '')) return socket.onClose();
      this.sockets.add(socket);
      socket.onOpen();
    });
    return () => {
      clearTimeout(handshake);
      this.sockets.delete(socket);
    };
  }

  async handleRequest(request: Request): Promise<Response> {
    if (!this.isReachable) throw new TypeError('Network request failed');
    try {
      const body = await this.routeRequest(request);
      return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code } = error;
      return Response.json({ status, code, title: code, detail: code }, { status });
    }
  }

  private async routeRequest(request: Request): Promise<unknown> {
    const { method, headers } = request;
    const { pathname, searchParams: query } = new URL(request.url);
    const candidates = this.handlers.filter((candidate) => candidate.method === method);
    // A literal path such as /rooms/daily takes precedence over a template such as /rooms/{id}.
    const handler =
      candidates.find(({ path }) => path === pathname) ??
      candidates.find(({ path }) => matchPath(path, pathname));
    const text = await request.text();
    const body: unknown = text === '' ? undefined : JSON.parse(text);
    const route = `${method} ${handler?.path ?? pathname}`;
    this.requests.push({ route, body, headers, query });

    if (route === 'GET /health') return { status: 'ok' };
    if (route === 'POST /auth/guest') {
      const guest = this.addUser({ hasAcceptedRules: false });
      return { token: guest.id, user: guest };
    }
    const user = this.users.get(headers.get('Authorization')?.replace('Bearer ', '') ?? '');
    if (!user) throw new Refusal(401, 'UNAUTHENTICATED');
    if (!handler) throw new Refusal(404, 'NOT_FOUND');
    const params = matchPath(handler.path, pathname) ?? {};
    return handler.createResponse({ body, headers, params, query, server: this, user });
  }
}
