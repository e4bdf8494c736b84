import { defineHandler, Refusal } from './handler';
import { buildAsset, getStoredReveal } from './revealedStory';
import { presentRoom } from './storedRoom';

const OWN_ROOMS_PAGE_SIZE = 20;
const COSTS = { remix: 10, illustration: 5, video: 20 };
const REMIX_STYLES = [
  { id: 'metal', name: 'Metal', description: 'Loud.' },
  { id: 'jazz', name: 'Jazz', description: 'Swung.' },
];

export const revealHandlers = [
  defineHandler('get', '/me/rooms', ({ server, user, query }) => {
    const ownRooms = [...server.rooms.values()].filter((room) =>
      room.participantIds.includes(user.id),
    );
    const rooms = ownRooms.filter(
      ({ status }) => (status === 'revealed') === (query.get('status') === 'revealed'),
    );
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + OWN_ROOMS_PAGE_SIZE;
    return {
      items: rooms.slice(startIndex, endIndex).map((room) => presentRoom(room, user)),
      nextCursor: endIndex < rooms.length ? String(endIndex) : null,
      unreadCount: ownRooms.filter((room) => room.hasUnreadReveal).length,
    };
  }),

  defineHandler('get', '/rooms/{id}/reveal', ({ server, params }) =>
    getStoredReveal(server.getRoom(params.id)),
  ),

  defineHandler('patch', '/rooms/{id}/membership', ({ server, user, params, body }) => {
    const room = server.getRoom(params.id);
    const { hasSeenReveal, ...notificationSettings } = body;
    if (hasSeenReveal) room.hasUnreadReveal = false;
    return presentRoom(Object.assign(room, notificationSettings), user);
  }),

  defineHandler('post', '/rooms/{id}/reveal/retry', ({ server, params }) => {
    const reveal = getStoredReveal(server.getRoom(params.id));
    reveal.status = 'pending';
    if (reveal.songStatus === 'failed') reveal.songStatus = 'pending';
    if (reveal.coverStatus === 'failed') reveal.coverStatus = 'pending';
    return reveal;
  }),

  defineHandler('put', '/rooms/{id}/publication', ({ server, user, params, body }) =>
    presentRoom(Object.assign(server.getRoom(params.id), body), user),
  ),

  defineHandler('put', '/sentences/{id}/like', ({ server, params, body: { isLiked } }) => {
    const room = [...server.rooms.values()].find(({ sentences }) =>
      sentences.some(({ id }) => id === params.id),
    );
    if (!room) throw new Refusal(404, 'NOT_FOUND');
    const reveal = getStoredReveal(room);
    reveal.likes = reveal.likes.filter(({ sentenceId }) => sentenceId !== params.id);
    if (isLiked) reveal.likes.push({ sentenceId: params.id, likeCount: 1, isLiked });
    return undefined;
  }),

  defineHandler('get', '/credits/catalog', () => ({
    monthlyAllowance: { free: 25, pro: 250 },
    costs: COSTS,
    remixStyles: REMIX_STYLES,
  })),

  defineHandler('post', '/credits/spend', ({ server, user, body }) => {
    if (!user.pro) throw new Refusal(403, 'PRO_REQUIRED');
    if (user.credits < COSTS[body.kind]) throw new Refusal(409, 'INSUFFICIENT_CREDITS');
    const asset = buildAsset({ kind: body.kind, style: body.style ?? null, status: 'pending' });
    getStoredReveal(server.getRoom(body.roomId)).assets.push(asset);
    user.credits -= COSTS[body.kind];
    return { assetId: asset.id, credits: user.credits };
  }),
];
