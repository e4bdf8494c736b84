import { defineHandler } from './handler';

export const userHandlers = [
  defineHandler('get', '/me', ({ user }) => user),
  defineHandler('patch', '/me', ({ user, body }) => Object.assign(user, body)),
];
