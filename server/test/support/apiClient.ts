import request from 'supertest';

export function createApiClient(url: string, token?: string) {
  const createMethod =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, body?: object) => {
      const pendingRequest = request(url)[method](path).send(body);
      return token ? pendingRequest.auth(token, { type: 'bearer' }) : pendingRequest;
    };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

export async function createTestUser(url: string) {
  const { body } = await request(url).post('/auth/guest').expect(201);
  const token: string = body.token;
  const id: string = body.user.id;
  const displayName: string = body.user.displayName;
  return { id, token, displayName, ...createApiClient(url, token) };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
