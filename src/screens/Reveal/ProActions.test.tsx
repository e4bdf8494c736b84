import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import {
  addRevealedStory,
  buildAsset,
  buildStoryTrack,
  type RevealedStory,
} from '@test/api/revealedStory';
import { getFakeAudioPlayer } from '@test/fakeAudio';
import { deliverEvent, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName } from '@test/renderApp';
import { renderReveal } from '@test/renderReveal';

let server: FakeServer;
let story: RevealedStory;
beforeEach(() => {
  server = new FakeServer();
  story = addRevealedStory(server);
});

function grantPro(credits = 250) {
  Object.assign(server.user, { pro: true, credits });
}

async function leavePaywall() {
  act(() => navigationRef.goBack());
  await advanceTime(100);
}

describe('a free user', () => {
  it('acceptance check 8: Remix opens the Paywall for a free user with 25 credits', async () => {
    await renderReveal(server, story.room.id);

    await pressControl('Remix, 10 credits');

    expect(getCurrentRouteName()).toBe('Paywall');
    expect(server.getRequests('POST /credits/spend')).toEqual([]);
  });

  it('returns from the Paywall to the tapped action after becoming Pro', async () => {
    await renderReveal(server, story.room.id);
    await pressControl('Illustrate, 5 credits');

    grantPro();
    act(() => server.closeSockets());
    await advanceTime(5000);
    await leavePaywall();

    expect(await screen.findByRole('button', { name: 'Illustrate for 5 credits' })).toBeEnabled();
  });

  it('returns from the Paywall to the plain story without a purchase', async () => {
    await renderReveal(server, story.room.id);
    await pressControl('Illustrate, 5 credits');

    await leavePaywall();

    expect(getCurrentRouteName()).toBe('Reveal');
    expect(screen.queryByText('Illustrate this story')).toBeNull();
  });
});

describe('a Pro user', () => {
  it('acceptance check 8: a Jazz remix takes 250 credits to 240 and adds a Jazz track', async () => {
    grantPro();
    await renderReveal(server, story.room.id);

    await pressControl('Remix, 10 credits');
    await pressControl('Jazz', 'radio');
    await pressControl('Remix for 10 credits');
    story.reveal.assets.forEach((asset) => (asset.status = 'ready'));
    story.reveal.tracks.push(buildStoryTrack(story.room.id, { style: 'jazz', styleName: 'Jazz' }));
    await deliverEvent(server, { type: 'reveal.updated', roomId: story.room.id });

    expect(server.getRequests('POST /credits/spend')).toMatchObject([
      { body: { roomId: story.room.id, kind: 'remix', style: 'jazz' } },
    ]);
    expect(screen.getByText('240 credits')).toBeOnTheScreen();
    expect(screen.getByText('Jazz remix')).toBeOnTheScreen();
  });

  it('acceptance check 9: a failed remix shows the refund and the restored balance', async () => {
    grantPro(240);
    story.reveal.assets.push(buildAsset({ kind: 'remix', status: 'pending' }));
    await renderReveal(server, story.room.id);

    grantPro(250);
    story.reveal.assets.forEach((asset) => (asset.status = 'failed'));
    await deliverEvent(server, {
      type: 'credits.refunded',
      roomId: story.room.id,
      kind: 'remix',
      amount: 10,
    });

    expect(screen.getByText('The remix didn’t work out. 10 credits refunded.')).toBeOnTheScreen();
    expect(screen.getByText('250 credits')).toBeOnTheScreen();
  });

  it('sees "Composing…" after requesting a video clip', async () => {
    grantPro();
    await renderReveal(server, story.room.id);

    await pressControl('Video clip, 20 credits');
    await pressControl('Make the clip for 20 credits');

    expect(screen.getByText('Composing…')).toBeOnTheScreen();
  });

  it('cannot confirm an action that costs more than the balance', async () => {
    grantPro(15);
    await renderReveal(server, story.room.id);

    await pressControl('Video clip, 20 credits');

    expect(screen.getByText(/You have only 15 credits/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make the clip for 20 credits' })).toBeDisabled();
  });

  it('retries a failed request with the same idempotency key', async () => {
    grantPro();
    server.addHandlers(defineRefusal('post', '/credits/spend', 500, 'INTERNAL_ERROR'));
    await renderReveal(server, story.room.id);
    await pressControl('Illustrate, 5 credits');

    await pressControl('Illustrate for 5 credits');
    await pressControl('Illustrate for 5 credits');

    const keys = server
      .getRequests('POST /credits/spend')
      .map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('is told that a remix needs the song first', async () => {
    grantPro();
    Object.assign(story.reveal, { songStatus: 'retrying', tracks: [] });
    await renderReveal(server, story.room.id);

    await pressControl('Remix, 10 credits');

    expect(screen.getByText('That needs the song first.')).toBeOnTheScreen();
  });
});

describe('purchased media', () => {
  it('shares an illustration', async () => {
    const images = [{ url: '/media/scene.jpg', caption: 'The gull, unimpressed.' }];
    story.reveal.assets.push(buildAsset({ kind: 'illustration', images }));
    const { services } = await renderReveal(server, story.room.id);

    await pressControl('Share illustration 1');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      'https://balladry.test/media/scene.jpg',
    );
  });

  it('pauses the song when a clip starts', async () => {
    story.reveal.assets.push(buildAsset({ kind: 'video', url: '/media/clip.mp4' }));
    await renderReveal(server, story.room.id);
    await pressControl('Play Original song');

    await pressControl('Play the video clip');

    expect(getFakeAudioPlayer().paused).toBe(true);
  });

  it('pauses the clip when a song starts', async () => {
    story.reveal.assets.push(buildAsset({ kind: 'video', url: '/media/clip.mp4' }));
    await renderReveal(server, story.room.id);
    await pressControl('Play the video clip');

    await pressControl('Play Original song');

    expect(screen.getByTestId('video-clip').props.player.pause).toHaveBeenCalled();
  });

  it('creates the video player only on a tap', async () => {
    story.reveal.assets.push(buildAsset({ kind: 'video', url: '/media/clip.mp4' }));
    await renderReveal(server, story.room.id);
    expect(screen.queryByTestId('video-clip')).toBeNull();

    await pressControl('Play the video clip');

    expect(screen.getByTestId('video-clip')).toBeOnTheScreen();
  });
});
