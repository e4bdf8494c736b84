import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { FakeServer } from '@test/api/fakeServer';
import { defineHandler, defineRefusal } from '@test/api/handler';
import { presentRoom } from '@test/api/storedRoom';
import { enterText, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';

const PROMPT = 'An octopus audits the aquarium.';

function renderForm(server = new FakeServer()) {
  return renderApp({ server, route: { name: 'CreateRoom' } });
}

async function submitForm() {
  await pressControl('Create room');
  await advanceTime(1200);
  await advanceTime(600);
}

function getRequestBodies(server: FakeServer) {
  return server.getRequests('POST /rooms').map(({ body }) => body);
}

describe('prompt', () => {
  it('creates a room with the default settings', async () => {
    const { server } = await renderForm();
    await enterText('Your prompt', PROMPT);

    await submitForm();

    expect(getRequestBodies(server)).toEqual([
      {
        seedType: 'prompt',
        seedText: PROMPT,
        cap: 20,
        visibleCount: 2,
        narratorOn: true,
        visibility: 'open',
      },
    ]);
  });

  it('sends changed settings', async () => {
    const { server } = await renderForm();
    await enterText('Your prompt', PROMPT);
    await pressControl('Decrease Story length');
    await pressControl('Increase Visible sentences');
    await pressControl('Narrator', 'switch');
    await pressControl('Invite-only', 'radio');

    await submitForm();

    expect(getRequestBodies(server)).toMatchObject([
      { cap: 19, visibleCount: 3, narratorOn: false, visibility: 'invite' },
    ]);
  });

  it.each([
    ['an empty prompt', ' ', 'Write a prompt, or ask the narrator for one.'],
    ['a prompt of 281 characters', 'a'.repeat(281), 'Keep it to 280 characters.'],
  ])('refuses %s', async (_description, prompt, expectedMessage) => {
    const { server } = await renderForm();
    await enterText('Your prompt', prompt);

    await submitForm();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getRequestBodies(server)).toEqual([]);
  });

  it('fills in the narrator’s prompt', async () => {
    await renderForm();

    await pressControl('Ask the narrator');

    expect(screen.getByLabelText('Your prompt')).toHaveDisplayValue('A goose files a complaint.');
  });

  it('restores a typed prompt that the narrator replaced', async () => {
    await renderForm();
    await enterText('Your prompt', PROMPT);
    await pressControl('Ask the narrator');

    await pressControl('Undo');

    expect(screen.getByLabelText('Your prompt')).toHaveDisplayValue(PROMPT);
  });
});

describe('news', () => {
  it('acceptance check 7: a pasted news link opens a room and shows its invite code', async () => {
    const link = 'https://news.test/goose-elected?utm_source=feed';
    jest.mocked(Clipboard.getStringAsync).mockResolvedValueOnce(link);
    const { server } = await renderForm();
    await pressControl('News link', 'radio');
    await pressControl('Paste');

    await submitForm();

    expect(getRequestBodies(server)).toMatchObject([{ seedType: 'news', seedText: link }]);
    expect(screen.getByTestId('invite-code')).toHaveTextContent('K7M4QX');
  });

  it('takes one of today’s headlines', async () => {
    await renderForm();
    await pressControl('News link', 'radio');
    await pressControl("Today's headlines");

    await pressControl('Moon asks for a day off');

    expect(screen.getByLabelText('News link or headline')).toHaveDisplayValue(
      'Moon asks for a day off',
    );
  });

  it('does not count a long link toward the text limit', async () => {
    const { server } = await renderForm();
    await pressControl('News link', 'radio');
    await enterText('News link or headline', `Geese https://news.test/${'a'.repeat(1500)}`);

    await submitForm();

    expect(getRequestBodies(server)).toHaveLength(1);
  });
});

describe('photo', () => {
  it('acceptance check 12: a denied permission shows a toast and keeps the form', async () => {
    const { services } = await renderForm();
    jest.mocked(services.photos.requestPermission).mockResolvedValue(false);
    await enterText('Your prompt', PROMPT);

    await pressControl('Photo', 'radio');

    expect(screen.getByText(/needs access to your photos/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your prompt')).toHaveDisplayValue(PROMPT);
  });

  it('asks for no permission until Photo is chosen', async () => {
    const { services } = await renderForm();

    await pressControl('News link', 'radio');

    expect(services.photos.requestPermission).not.toHaveBeenCalled();
  });

  it('creates an invite-only room from the upload and caption', async () => {
    const { server } = await renderForm();
    await pressControl('Photo', 'radio');
    await enterText('Caption', 'The harbour');

    await submitForm();

    expect(getRequestBodies(server)).toMatchObject([
      {
        seedType: 'photo',
        seedMediaId: 'harbour.jpg',
        seedText: 'The harbour',
        visibility: 'invite',
      },
    ]);
  });

  it('warns that strangers will see the photo of an open room', async () => {
    await renderForm();
    await pressControl('Photo', 'radio');

    await pressControl('Open to strangers', 'radio');

    expect(screen.getByText(/Strangers will see your photo/)).toBeOnTheScreen();
  });

  it('names the cause of a refused upload and keeps the form', async () => {
    const { services } = await renderForm();
    const refusal = Response.json({ code: 'PHOTO_UNSUPPORTED_FORMAT' }, { status: 422 });
    jest.mocked(services.photos.uploadPhoto).mockResolvedValue(refusal);
    await pressControl('Photo', 'radio');
    await enterText('Caption', 'The harbour');

    await submitForm();

    expect(screen.getByText('Choose a JPEG, PNG, WebP or HEIC photo.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('The harbour');
  });

  it('does not upload again on a retry', async () => {
    const { services } = await renderForm(
      new FakeServer([defineRefusal('post', '/rooms', 500, 'INTERNAL_ERROR')]),
    );
    await pressControl('Photo', 'radio');
    await submitForm();

    await submitForm();

    expect(services.photos.uploadPhoto).toHaveBeenCalledTimes(1);
  });
});

describe('form', () => {
  const failingOpener = defineHandler('post', '/rooms', ({ server, user }) => ({
    ...presentRoom(server.addRoom({ status: 'failed' }), user),
    status: 'generating' as const,
  }));

  it('acceptance check 11: airplane mode disables the form and shows the offline banner', async () => {
    const { setConnected } = await renderForm();

    await setConnected(false);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your prompt')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Create room' })).toBeDisabled();
  });

  it('returns to the intact form when the opener fails', async () => {
    await renderForm(new FakeServer([failingOpener]));
    await enterText('Your prompt', PROMPT);

    await submitForm();

    expect(screen.getByText(/couldn’t start that story/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your prompt')).toHaveDisplayValue(PROMPT);
  });

  it('uses a new idempotency key after a failed opener', async () => {
    const { server } = await renderForm(new FakeServer([failingOpener]));
    await enterText('Your prompt', PROMPT);
    await submitForm();

    await submitForm();

    const keys = server
      .getRequests('POST /rooms')
      .map(({ headers }) => headers.get('Idempotency-Key'));
    expect(new Set(keys).size).toBe(2);
  });

  it('asks before it discards a typed prompt', async () => {
    await renderForm();
    await enterText('Your prompt', PROMPT);

    await pressControl('Back');
    expect(getCurrentRouteName()).toBe('CreateRoom');
    await pressControl('Discard');

    expect(getCurrentRouteName()).toBe('Write');
  });

  it('invites the previous story’s group to an invite-only room', async () => {
    const { server } = await renderApp({
      route: { name: 'CreateRoom', params: { previousRoomId: 'room-1' } },
    });
    await enterText('Your prompt', PROMPT);

    await submitForm();

    expect(getRequestBodies(server)).toMatchObject([
      { previousRoomId: 'room-1', visibility: 'invite' },
    ]);
  });
});
