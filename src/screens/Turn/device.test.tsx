import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { defineRefusal } from '@test/api/handler';
import { acquireLock } from '@test/api/turnHandlers';
import {
  changeAppState,
  enterText,
  getAnnouncements,
  pressAndroidBack,
  setFontScale,
} from '@test/interactions';
import { advanceTime, getCurrentRouteName } from '@test/renderApp';
import { renderTurn, submitSentence } from '@test/renderTurn';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const SENTENCE = 'The goose demanded a recount.';

function renderRejectingTurn() {
  return renderTurn({}, (server) =>
    server.addHandlers(defineRefusal('post', '/rooms/{id}/sentences', 422, 'CONTENT_REJECTED')),
  );
}

/** The library's mock is a plain `View`, so the frame is found by its `behavior`. */
function getAvoidingView() {
  return screen
    .getByTestId('turn-screen')
    .find(({ type, props }) => type === KeyboardAvoidingView && props.behavior === 'padding');
}

describe('keyboard', () => {
  it('shrinks the editor', async () => {
    await renderTurn();

    expect(getAvoidingView().props.enabled).toBe(true);
  });

  it('leaves no padding behind after a submit', async () => {
    await renderTurn();
    const editorView = getAvoidingView().instance;

    await submitSentence(SENTENCE);

    expect(getAvoidingView().instance === editorView).toBe(false);
  });

  it('does not shrink the editor at 200% text, which scrolls instead', async () => {
    setFontScale(2);

    await renderTurn();

    expect(getAvoidingView().props.enabled).toBe(false);
  });
});

describe('haptics', () => {
  it('confirm a submit', async () => {
    await renderTurn();

    await submitSentence(SENTENCE);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  it('signal a rejected sentence', async () => {
    await renderRejectingTurn();

    await submitSentence(SENTENCE);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
  });
});

describe('a screen reader', () => {
  it('hears a rejection once', async () => {
    await renderRejectingTurn();

    await submitSentence(SENTENCE);

    expect(getAnnouncements()).toEqual(['Try another line.']);
  });

  it('hears that the sentence is too long', async () => {
    await renderTurn();

    await enterText('Your sentence', 'word '.repeat(31));

    expect(getAnnouncements()).toEqual(['One word too many.']);
  });

  it('hears why the lock was refused', async () => {
    await renderTurn({}, (server, room) => acquireLock(room, server.addUser()));

    expect(getAnnouncements()).toEqual(["Someone's writing"]);
  });

  it('hears a warning 30 seconds before the deadline', async () => {
    await renderTurn();

    jest.setSystemTime(Date.now() + 150_000);
    await advanceTime(2000);

    expect(getAnnouncements()).toEqual(['30 seconds left']);
  });
});

describe('a switch to another app', () => {
  it('keeps the turn and the text', async () => {
    const { room, server } = await renderTurn();
    await enterText('Your sentence', SENTENCE);

    await changeAppState('background');
    await changeAppState('active');

    expect(room.lock?.holderId).toBe(server.user.id);
    expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue(SENTENCE);
  });
});

it('releases the lock on Android back', async () => {
  const { room } = await renderTurn();

  await pressAndroidBack();

  expect(getCurrentRouteName()).toBe('Write');
  expect(room.lock).toBeFalsy();
});
