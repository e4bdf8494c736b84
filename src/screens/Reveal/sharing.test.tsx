import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { FakeServer } from '@test/api/fakeServer';
import { addRevealedStory } from '@test/api/revealedStory';
import { finishSheetDismissal, pressControl } from '@test/interactions';
import { renderReveal } from '@test/renderReveal';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

async function chooseShareOption(name: string) {
  await pressControl('Share');
  await pressControl(name);
  await finishSheetDismissal();
}

function addPrivateStory(overrides = {}) {
  const room = { visibility: 'invite', creatorId: server.user.id, ...overrides } as const;
  return addRevealedStory(server, { room, reveal: { shareUrl: null } });
}

describe('the share sheet', () => {
  it('shares the link of a public story', async () => {
    const { room } = addRevealedStory(server);
    const { services } = await renderReveal(server, room.id);

    await chooseShareOption('Link');

    expect(jest.mocked(services.sharing.shareText).mock.calls).toEqual([
      [expect.stringContaining(`https://balladry.test/stories/${room.id}`)],
    ]);
  });

  it('shares the song as a file', async () => {
    const { room } = addRevealedStory(server);
    const { services } = await renderReveal(server, room.id);

    await chooseShareOption('Song');

    expect(services.sharing.shareFile).toHaveBeenCalledWith('https://balladry.test/media/song.m4a');
  });

  it('reports a file that could not be shared', async () => {
    const { room } = addRevealedStory(server);
    const { services } = await renderReveal(server, room.id);
    jest.mocked(services.sharing.shareFile).mockRejectedValue(new Error('Download failed.'));

    await chooseShareOption('Cover');

    expect(await screen.findByText('That couldn’t be shared. Try again.')).toBeOnTheScreen();
  });

  it('offers no link for a private story', async () => {
    await renderReveal(server, addPrivateStory().room.id);

    await pressControl('Share');

    expect(screen.getByText('This story is private, so it has no link.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Link' })).toBeNull();
  });
});

describe('an invite-only story', () => {
  it('is published only after the creator confirms', async () => {
    const { room } = addPrivateStory();
    await renderReveal(server, room.id);
    await pressControl('On the radio', 'switch');
    expect(room.isPublished).toBe(false);

    await pressControl('Publish');

    expect(screen.getByRole('switch', { name: 'On the radio' })).toBeChecked();
  });

  it('is withdrawn with one tap', async () => {
    const { room } = addPrivateStory({ isPublished: true });
    await renderReveal(server, room.id);

    await pressControl('On the radio', 'switch');

    expect(room.isPublished).toBe(false);
  });

  it('has no publish switch for other participants', async () => {
    await renderReveal(server, addPrivateStory({ creatorId: null }).room.id);

    expect(screen.queryByRole('switch', { name: 'On the radio' })).toBeNull();
  });

  it('starts a new room with the same group', async () => {
    const { room } = addPrivateStory();
    await renderReveal(server, room.id);

    await pressControl('Play again with this group');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'CreateRoom',
      params: { previousRoomId: room.id },
    });
  });
});

it('leads from a public story back to Write', async () => {
  await renderReveal(server, addRevealedStory(server).room.id);

  await pressControl('Write another story');

  expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: 'Tabs' }]);
});
