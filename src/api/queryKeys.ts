type KeyPart = string | number | boolean | null;

/** Socket events refresh `rooms` (every list of rooms) and `room` (everything about one room). */
type Resource = 'me' | 'rooms' | 'room' | 'radio' | 'track' | 'headlines' | 'billing' | 'blocks';

/**
 * Builds a query key from general to specific, so that invalidating a prefix covers what follows:
 * `createQueryKey('room', roomId)` also matches `createQueryKey('room', roomId, 'reveal')`.
 */
export function createQueryKey(resource: Resource, ...parts: KeyPart[]): readonly KeyPart[] {
  return [resource, ...parts];
}
