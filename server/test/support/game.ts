import type { CreateRoomRequest, Room } from '../../src/rooms/schemas.js';
import type { TestUser } from './apiClient.js';
import type { TestServer } from './testServer.js';

/** Creates a room with cap 5, writes its opener, and returns it as its creator sees it. */
export async function createOpenRoom(
  server: TestServer,
  creator: TestUser,
  settings: Partial<CreateRoomRequest> = {},
): Promise<Room> {
  const { body: room } = await creator
    .post('/rooms', { seedType: 'prompt', seedText: 'A goose runs a bank.', cap: 5, ...settings })
    .expect(201);
  await server.jobs.runDue('writeOpener');
  return (await creator.get(`/rooms/${room.id}`)).body;
}

export async function joinRoom(server: TestServer, room: Room): Promise<TestUser> {
  const user = await server.createUser();
  await user.post('/rooms/join', { code: room.code }).expect(200);
  return user;
}

export async function takeTurn(user: TestUser, roomId: string, text = 'A sentence.') {
  await user.post(`/rooms/${roomId}/lock`).expect(200);
  return (await user.post(`/rooms/${roomId}/sentences`, { text }).expect(201)).body;
}

/** The writers alternate, starting with the first. */
export async function takeTurns(writers: TestUser[], roomId: string, texts: string[]) {
  for (const [index, text] of texts.entries()) {
    await takeTurn(writers[index % writers.length]!, roomId, text);
  }
}

export const STORY_TEXTS = ['Sentence two.', 'Sentence three.', 'Sentence four.', 'Sentence five.'];

/** Plays a room with cap 5 to `complete`, without running its reveal jobs. */
export async function createCompleteStory(
  server: TestServer,
  settings: Partial<CreateRoomRequest> = {},
  texts = STORY_TEXTS,
) {
  const creator = await server.createUser();
  const room = await createOpenRoom(server, creator, settings);
  const writer = await joinRoom(server, room);
  await takeTurns([creator, writer], room.id, texts);
  return { room, creator, writer };
}

export async function createRevealedStory(...parameters: Parameters<typeof createCompleteStory>) {
  const story = await createCompleteStory(...parameters);
  await parameters[0].jobs.runDue();
  const room: Room = (await story.creator.get(`/rooms/${story.room.id}`)).body;
  return { ...story, room };
}

export async function expireLock(server: TestServer, roomId: string) {
  await server.query(`update rooms set lock_expires_at = now() - interval '1 s' where id = $1`, [
    roomId,
  ]);
}

/** Makes the user Pro with the full allowance, as the next monthly reset would. */
export async function makePro(server: TestServer, user: TestUser) {
  await server.query(
    `update users set pro = true, credits_reset_at = now() - interval '1 s' where id = $1`,
    [user.id],
  );
}
