import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import { addRadioTrack, RADIO_PAGE_SIZE } from '@test/api/radioHandlers';
import { pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName } from '@test/renderApp';
import { finishTrack, getAudibleSong, renderRadio } from '@test/renderRadio';

function getNewList() {
  return screen.UNSAFE_getAllByType(FlatList).findLast(({ props }) => !props.horizontal)!;
}

describe('lists', () => {
  test('shows Trending with abbreviated play counts', async () => {
    await renderRadio({ tracks: [{ plays: 1250 }] });

    const shelf = within(await screen.findByTestId('trending-shelf'));

    expect(await shelf.findByText('Absurd · 1.2k plays')).toBeOnTheScreen();
  });

  test("labels the narrator's starter stories", async () => {
    await renderRadio({ tracks: [{ writerCount: 0 }] });

    expect(await screen.findByText('Absurd · Starter story')).toBeOnTheScreen();
  });

  test('filters both lists by mood', async () => {
    await renderRadio({ tracks: [{ mood: 'happy' }, { mood: 'dark' }] });

    await pressControl('Dark');

    expect(screen.getAllByText(/^Song \d$/).map(({ children }) => children[0])).toEqual([
      'Song 2',
      'Song 2',
    ]);
  });

  test('names the mood that has no songs', async () => {
    await renderRadio();

    await pressControl('Epic');

    expect(screen.getByText('No epic songs yet')).toBeOnTheScreen();
  });

  test('loads the next page at the end of New', async () => {
    await renderRadio({ tracks: Array(RADIO_PAGE_SIZE + 1).fill({}) });
    await screen.findAllByText('Song 1');

    fireEvent(getNewList(), 'endReached');

    expect(await screen.findByText(`Song ${RADIO_PAGE_SIZE + 1}`)).toBeOnTheScreen();
  });

  test('refreshes both lists on a pull', async () => {
    const { server } = await renderRadio({ tracks: [{}] });
    addRadioTrack(server);

    act(() => void getNewList().props.refreshControl.props.onRefresh());
    await advanceTime(500);

    expect(screen.getAllByText('Song 2')).toHaveLength(2);
  });

  test('shows new songs on a return to the tab', async () => {
    const { server } = await renderRadio({ tracks: [{}] });
    await pressControl('Write', 'tab');
    addRadioTrack(server);
    await advanceTime(15_000);

    await pressControl('Radio', 'tab');

    expect(await screen.findAllByText('Song 2')).not.toHaveLength(0);
  });

  test('offers a retry when the radio fails to load', async () => {
    await renderRadio({
      server: new FakeServer([defineRefusal('get', '/radio', 429, 'RATE_LIMITED')]),
    });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('Auto-DJ', () => {
  test('opens the Paywall for a free user', async () => {
    await renderRadio();

    await pressControl('Auto-DJ');

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  test('keeps playing beyond its first batch', async () => {
    await renderRadio({ isPro: true });
    await pressControl('Auto-DJ', 'switch');

    await pressControl('Next song');
    await pressControl('Next song');
    await pressControl('Next song');

    expect(getAudibleSong()).toBe('song-1');
    expect(screen.getByRole('switch', { name: 'Auto-DJ' })).toBeChecked();
  });

  test('stops after the current song once switched off', async () => {
    await renderRadio({ isPro: true });
    await pressControl('Auto-DJ', 'switch');

    await pressControl('Auto-DJ', 'switch');
    const songAfterSwitch = getAudibleSong();
    await finishTrack();

    expect([songAfterSwitch, getAudibleSong()]).toEqual(['song-1', null]);
  });

  test('says so when the radio is empty', async () => {
    await renderRadio({ isPro: true, tracks: [] });

    await pressControl('Auto-DJ', 'switch');

    expect(screen.getByText('Auto-DJ has nothing to play yet.')).toBeOnTheScreen();
  });
});

describe('taste', () => {
  async function openTaste() {
    const server = new FakeServer();
    server.user.tasteVector.dark = 3;
    await renderRadio({ server });
    await pressControl('Your taste');
  }

  test("shows each mood's share of the mix", async () => {
    await openTaste();

    expect(await screen.findByLabelText('Dark: 38% of your mix')).toBeOnTheScreen();
  });

  test('resets to equal shares', async () => {
    await openTaste();

    await pressControl('Reset my taste');

    expect(await screen.findByLabelText('Dark: 17% of your mix')).toBeOnTheScreen();
  });
});
