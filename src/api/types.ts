import type { components } from './schema';

/** Every named schema of the API, as in `Schemas['Track']`. */
export type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];
export type Lock = Schemas['Lock'];
export type Problem = Schemas['Problem'];
export type Room = Schemas['Room'];
export type RoomSummary = Schemas['RoomSummary'];
export type Sentence = Schemas['Sentence'];
export type SocketEvent = Schemas['SocketEvent'];
export type Track = Schemas['Track'];
export type User = Schemas['User'];
