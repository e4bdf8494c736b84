import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { navigationRef } from '@/navigation/navigationRef';
import { defineRefusal } from '@test/api/handler';
import { getFakeAudioPlayer } from '@test/fakeAudio';
import { finishSheetDismissal, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName } from '@test/renderApp';
import { getAudibleSong, renderPlayer } from '@test/renderRadio';

async function performDrag(testId: string, event: object) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...event, state }));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(50);
}

async function chooseMenuAction(name: string) {
  await pressControl('More');
  await pressControl(name);
  await finishSheetDismissal();
}

describe('lyrics', () => {
  test('highlight the words sung so far', async () => {
    await renderPlayer();

    await getFakeAudioPlayer().seekTo(11.2);
    await advanceTime(200);

    expect(screen.getByTestId('sung-words')).toHaveTextContent('She counted');
  });

  test('seek to a line that is pressed', async () => {
    await renderPlayer();
    await pressControl('Show all lyrics');

    await pressControl('She counted every teapot');

    expect(getFakeAudioPlayer().currentTime).toBeCloseTo(10, 0);
  });
});

describe('controls', () => {
  test('seek to where a drag on the waveform ends', async () => {
    await renderPlayer();
    fireEvent(screen.getByRole('adjustable'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });
    await advanceTime(50);

    await performDrag('seek-drag', { x: 200 });

    expect(getFakeAudioPlayer().currentTime).toBeCloseTo(20, 0);
  });

  test('let a screen reader seek by 10 s', async () => {
    await renderPlayer();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getFakeAudioPlayer().currentTime).toBe(10);
  });

  test.each([
    [1000, 'song-1'],
    [5000, 'song-2'],
  ])('after %i ms of song 2, "previous" starts %s', async (elapsedMs, expectedSong) => {
    await renderPlayer();
    await pressControl('Next song');
    await advanceTime(elapsedMs);

    await pressControl('Previous song');

    expect(getAudibleSong()).toBe(expectedSong);
    expect(getFakeAudioPlayer().currentTime).toBeLessThan(1);
  });

  test.each([
    [200, 'Radio'],
    [40, 'Player'],
  ])('a swipe down of %i points leads to %s', async (translationY, expectedRoute) => {
    await renderPlayer();

    await performDrag('swipe-down', { translationY, velocityY: 0 });

    expect(getCurrentRouteName()).toBe(expectedRoute);
  });
});

describe('favorites', () => {
  test('list a song after its heart is pressed', async () => {
    await renderPlayer();

    await pressControl('Add to Favorites');
    await pressControl('Close');
    await pressControl('Favorites');

    expect(await screen.findByRole('button', { name: 'Pause Song 1' })).toBeOnTheScreen();
  });

  test('revert the heart when the request fails', async () => {
    const { server } = await renderPlayer();
    server.addHandlers(defineRefusal('put', '/tracks/{id}/favorite', 500, 'INTERNAL_ERROR'));

    await pressControl('Add to Favorites');

    expect(screen.getByRole('button', { name: 'Add to Favorites' })).toBeOnTheScreen();
  });
});

describe('menu', () => {
  test('shares the song file', async () => {
    const { services } = await renderPlayer();

    await chooseMenuAction('Share the song');

    expect(jest.mocked(services.sharing.shareFile).mock.calls).toEqual([
      ['https://balladry.test/media/song-1.m4a'],
    ]);
  });

  test('opens the report sheet', async () => {
    await renderPlayer();

    await chooseMenuAction('Report this song');

    expect(screen.getAllByRole('radio').length).toBeGreaterThan(0);
  });

  test('stops playback and closes the player', async () => {
    await renderPlayer();

    await chooseMenuAction('Stop and close the player');

    expect([getCurrentRouteName(), getAudibleSong()]).toEqual(['Radio', null]);
  });
});

test('plays another version of the story', async () => {
  const roomId = 'room-1';
  await renderPlayer({ tracks: [{ roomId }, {}, { roomId, style: 'jazz', styleName: 'Jazz' }] });

  await pressControl('Versions');
  await pressControl('Play Jazz remix');

  expect(getAudibleSong()).toBe('song-3');
});

test('"Read the story" opens the Reveal of the track', async () => {
  await renderPlayer({ tracks: [{ roomId: 'room-1' }] });

  await pressControl('Read the story');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Reveal',
    params: { roomId: 'room-1' },
  });
});
