import { screen } from '@testing-library/react-native';

import { defineHandler, defineRefusal, Refusal } from '@test/api/handler';
import { appendSentence, LOCK_DURATION_MS, presentRoom } from '@test/api/storedRoom';
import { acquireLock } from '@test/api/turnHandlers';
import { deliverEvent, enterText, pressControl } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { renderTurn, submitSentence } from '@test/renderTurn';

const SENTENCE = 'The goose demanded a recount.';

/** Moves the clock without running timers, as a suspended app experiences it. */
async function suspendApp(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1000);
}

function waitOneSecond() {
  return new Promise((resolve) => setTimeout(resolve, 1000));
}

describe('refusals', () => {
  it('acceptance check 4: the second writer sees "Someone\'s writing" and is offered another room', async () => {
    const { server } = await renderTurn({}, (server, room) => acquireLock(room, server.addUser()));
    const otherRoom = server.addRoom();
    expect(screen.getByRole('heading', { name: "Someone's writing" })).toBeOnTheScreen();

    await pressControl('Try another room');

    expect(otherRoom.lock?.holderId).toBe(server.user.id);
  });

  it('acceptance check 5: the last writer is told to let someone else go', async () => {
    await renderTurn({}, (server, room) => appendSentence(room, SENTENCE, server.user));

    expect(screen.getByRole('heading', { name: 'Let someone else go' })).toBeOnTheScreen();
  });

  it('offers the turn as soon as the room is free', async () => {
    const { server, room } = await renderTurn({}, (server, room) =>
      acquireLock(room, server.addUser()),
    );

    room.lock = null;
    await deliverEvent(server, {
      type: 'room.progress',
      roomId: room.id,
      status: 'open',
      sentenceCount: 1,
    });
    await pressControl('Take your turn');

    expect(screen.getByLabelText('Your sentence')).toBeOnTheScreen();
  });

  it('notices a room that is freed while its first fetch is in flight', async () => {
    const { server, room } = await renderTurn({}, (server, room) => {
      acquireLock(room, server.addUser());
      server.addHandlers(
        defineHandler('get', '/rooms/{id}', async ({ user }) => {
          const response = presentRoom(room, user);
          await waitOneSecond();
          return response;
        }),
      );
    });

    room.lock = null;
    await deliverEvent(server, { type: 'lock.expired', roomId: room.id, wasLockHolder: false });
    await advanceTime(3000);

    expect(screen.getByText('The room is free')).toBeOnTheScreen();
  });

  it('offers the story when the other writer finishes it', async () => {
    const { server, room } = await renderTurn({}, (server, room) =>
      acquireLock(room, server.addUser()),
    );

    Object.assign(room, { lock: null, status: 'complete' });
    await deliverEvent(server, {
      type: 'room.progress',
      roomId: room.id,
      status: 'complete',
      sentenceCount: 20,
    });

    expect(screen.getByRole('button', { name: 'Read the story' })).toBeOnTheScreen();
  });

  it('offers the narrator when Write next finds no room', async () => {
    await renderApp();
    await pressControl('Write next');

    await pressControl('Write with the narrator');

    expect(await screen.findByLabelText('Your sentence')).toBeOnTheScreen();
  });

  it('explains the daily lock limit', async () => {
    await renderTurn({}, (server) =>
      server.addHandlers(defineRefusal('post', '/rooms/{id}/lock', 409, 'LOCK_LIMIT_REACHED')),
    );

    expect(screen.getByText(/left this story twice today/)).toBeOnTheScreen();
  });
});

describe('deadline', () => {
  it('counts the time that the app was suspended', async () => {
    await renderTurn();

    await suspendApp(59_000);

    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  it('does not re-render the context or the composer on a tick', async () => {
    await renderTurn();
    const getProps = () => [
      screen.getByTestId('context-sentence').props,
      screen.getByTestId('word-count').props,
    ];
    const [contextProps, countProps] = getProps();

    await advanceTime(2000);

    expect(getProps()[0]).toBe(contextProps);
    expect(getProps()[1]).toBe(countProps);
  });

  it('offers "Try another." once the lock expires', async () => {
    const { server, room } = await renderTurn();
    await suspendApp(LOCK_DURATION_MS);
    server.rooms.delete(room.id);
    const otherRoom = server.addRoom();

    await pressControl('Try another.');

    expect(otherRoom.lock?.holderId).toBe(server.user.id);
  });

  it('restores the draft when the turn is taken again', async () => {
    await renderTurn();
    await enterText('Your sentence', SENTENCE);
    await suspendApp(LOCK_DURATION_MS);

    await pressControl('Ask for the turn again');

    expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue(SENTENCE);
  });

  it('ends the turn when the server says that the lock is gone', async () => {
    const { room } = await renderTurn();
    room.lock = null;

    await submitSentence(SENTENCE);

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('releases the lock', async () => {
    const { room } = await renderTurn();

    await pressControl('Close');

    expect(room.lock).toBeNull();
  });

  it('waits for a submit in flight before it releases the lock', async () => {
    const { server, room } = await renderTurn();
    server.addHandlers(
      defineHandler('post', '/rooms/{id}/sentences', async () => {
        await waitOneSecond();
        throw new Refusal(422, 'CONTENT_REJECTED');
      }),
    );
    await submitSentence(SENTENCE);

    await pressControl('Close');
    expect(room.lock).not.toBeNull();
    await advanceTime(1000);

    expect(room.lock).toBeNull();
  });

  it('releases a lock that is granted after the screen has closed', async () => {
    const { server } = await renderTurn({}, (server, room) =>
      server.addHandlers(
        defineHandler('post', '/rooms/{id}/lock', async ({ user }) => {
          await waitOneSecond();
          return acquireLock(room, user);
        }),
      ),
    );

    await pressControl('Close');
    await advanceTime(1000);

    expect(server.getRequests('DELETE /rooms/{id}/lock')).toHaveLength(1);
  });
});
