import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import { pressControl } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

import { createFakePush } from '../../../dev/fakePush';

const REVEAL_SWITCH = 'Notify me on reveal';
const TURN_SWITCH = 'Notify me on my turn';

function arrangeRoom(visibility: 'open' | 'invite' = 'invite') {
  const server = new FakeServer();
  const room = server.addRoom({ visibility, participantIds: [server.user.id] });
  const push = createFakePush();
  const options = { server, services: { push } };
  return {
    server,
    room,
    push,
    renderHome: () => renderApp(options),
    renderProgress: () =>
      renderApp({ ...options, route: { name: 'Progress', params: { roomId: room.id } } }),
  };
}

const findSwitch = (name: string) => screen.findByRole('switch', { name });

async function openProfile() {
  act(() => navigationRef.navigate('Tabs', { screen: 'Profile' }, { pop: true }));
  await advanceTime(100);
}

describe('the switches of a room', () => {
  it('ask for no permission until one is turned on', async () => {
    const { push, renderProgress } = arrangeRoom();
    const requestPermission = jest.spyOn(push, 'requestPermission');
    await renderProgress();
    expect(requestPermission).not.toHaveBeenCalled();

    await pressControl(REVEAL_SWITCH, 'switch');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('register the device and subscribe to the room', async () => {
    const { server, room, push, renderProgress } = arrangeRoom();
    await renderProgress();

    await pressControl(REVEAL_SWITCH, 'switch');

    expect(await findSwitch(REVEAL_SWITCH)).toBeChecked();
    expect(room).toMatchObject({ notifyOnReveal: true, notifyOnTurn: false });
    expect(server.getRequests('PUT /me/push-token')[0]?.body).toEqual({
      platform: 'ios',
      token: push.token,
    });
  });

  it('stay off after a denial and offer Settings', async () => {
    const { room, push, renderProgress } = arrangeRoom();
    push.isPermitted = false;
    await renderProgress();

    await pressControl(REVEAL_SWITCH, 'switch');
    await pressControl('Settings');

    expect(await findSwitch(REVEAL_SWITCH)).not.toBeChecked();
    expect(room.notifyOnReveal).toBe(false);
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('stay off when the device has no push token', async () => {
    const { push, renderProgress } = arrangeRoom();
    jest.spyOn(push, 'getToken').mockRejectedValue(new Error('No token'));
    await renderProgress();

    await pressControl(REVEAL_SWITCH, 'switch');

    expect(await screen.findByText(/can’t set up notifications/)).toBeOnTheScreen();
    expect(await findSwitch(REVEAL_SWITCH)).not.toBeChecked();
  });

  it('return to off when the save fails', async () => {
    const { server, renderProgress } = arrangeRoom();
    server.addHandlers(
      defineRefusal('patch', '/rooms/{id}/membership', 503, 'SERVICE_UNAVAILABLE'),
    );
    await renderProgress();

    await pressControl(TURN_SWITCH, 'switch');

    expect(await screen.findByText(/Balladry is having trouble/)).toBeOnTheScreen();
    expect(await findSwitch(TURN_SWITCH)).not.toBeChecked();
  });

  it('leave the device on when one room is turned off', async () => {
    const { room, renderProgress } = arrangeRoom();
    await renderProgress();
    await pressControl(REVEAL_SWITCH, 'switch');

    await pressControl(REVEAL_SWITCH, 'switch');
    await openProfile();

    expect(room.notifyOnReveal).toBe(false);
    expect(await findSwitch('Story reveals')).toBeChecked();
  });

  it('offer no turn notification in an open room', async () => {
    await arrangeRoom('open').renderProgress();

    expect(await findSwitch(REVEAL_SWITCH)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: TURN_SWITCH })).toBeNull();
  });
});

describe('the switches in Profile', () => {
  async function enableReveals() {
    const arrangement = arrangeRoom();
    const app = await arrangement.renderHome();
    await openProfile();
    await pressControl('Story reveals', 'switch');
    return { ...arrangement, ...app };
  }

  it('change one type and keep the other', async () => {
    const { server } = await enableReveals();

    await pressControl('Your turn', 'switch');
    await pressControl('Story reveals', 'switch');

    expect(server.getRequests('PUT /me/push-settings').at(-1)?.body).toEqual({
      notifyOnReveal: false,
      notifyOnTurn: true,
    });
  });

  it('show off once the system permission is withdrawn', async () => {
    const { push, restartApp } = await enableReveals();
    push.isPermitted = false;

    await restartApp();
    await openProfile();

    expect(await findSwitch('Story reveals')).not.toBeChecked();
  });

  it('send a changed push token at the next launch', async () => {
    const { server, push, restartApp } = await enableReveals();
    push.token = 'rotated-token';

    await restartApp();

    expect(server.getRequests('PUT /me/push-token').at(-1)?.body).toMatchObject({
      token: 'rotated-token',
    });
  });
});

describe('a notification', () => {
  it.each([
    ['reveal', 'Reveal'],
    ['turn', 'Progress'],
  ] as const)('of type %s opens %s when tapped', async (type, name) => {
    const { room, push, renderHome } = arrangeRoom();
    if (type === 'reveal') room.status = 'complete';
    await renderHome();

    act(() => push.sendMessage({ type, roomId: room.id, isTapped: true }));
    await advanceTime(100);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: { roomId: room.id } });
  });

  it('opens the Reveal above the tabs from a cold start', async () => {
    const { room, push, renderHome } = arrangeRoom();
    room.status = 'complete';
    push.sendMessage({ type: 'reveal', roomId: room.id, isTapped: true });

    await renderHome();

    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual([
      'Tabs',
      'Reveal',
    ]);
  });

  it('that arrives in the foreground opens nothing', async () => {
    const { room, push, renderHome } = arrangeRoom();
    await renderHome();

    act(() => push.sendMessage({ type: 'turn', roomId: room.id, isTapped: false }));

    expect(navigationRef.getCurrentRoute()?.name).toBe('Write');
  });
});
