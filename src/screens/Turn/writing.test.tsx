import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { readDraft } from '@/lib/drafts';
import { defineHandler, defineRefusal } from '@test/api/handler';
import { turnHandlers } from '@test/api/turnHandlers';
import { enterText, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName } from '@test/renderApp';
import { renderTurn, submitSentence } from '@test/renderTurn';

const SENTENCE = 'The goose demanded a recount.';
const SUBMIT_ROUTE = '/rooms/{id}/sentences';

const getInput = () => screen.getByLabelText('Your sentence');
const getSubmitButton = () => screen.getByRole('button', { name: 'Submit' });
const getContext = () =>
  screen.getAllByTestId('context-sentence').map(({ props }) => props.children);

describe('composer', () => {
  it('acceptance check 2: 31 words turn the count red and disable Submit', async () => {
    await renderTurn();

    await enterText('Your sentence', 'word '.repeat(31));

    expect(screen.getByTestId('word-count')).toHaveTextContent('31 / 30 words');
    expect(screen.getByTestId('word-count')).toHaveStyle({ color: '#FF6B6B' });
    expect(getSubmitButton()).toBeDisabled();
  });

  it('enables Submit at 30 words', async () => {
    await renderTurn();

    await enterText('Your sentence', 'word\u00A0'.repeat(30));

    expect(getSubmitButton()).toBeEnabled();
  });

  it('disables Submit for invisible text', async () => {
    await renderTurn();

    await enterText('Your sentence', ' \u200B ');

    expect(getSubmitButton()).toBeDisabled();
  });

  it('names the character limit', async () => {
    await renderTurn();

    await enterText('Your sentence', 'a'.repeat(301));

    expect(screen.getByText('Keep it to 300 characters.')).toBeOnTheScreen();
  });

  it('does not re-render the context on a keystroke', async () => {
    await renderTurn();
    const initialProps = screen.getByTestId('context-sentence').props;

    await enterText('Your sentence', 'T');

    expect(screen.getByTestId('context-sentence').props).toBe(initialProps);
  });
});

describe('context', () => {
  it('acceptance check 3: a writer sees exactly sentences 5 and 6 of 6', async () => {
    await renderTurn({ sentenceCount: 6, visibleCount: 2 });

    expect(getContext()).toEqual(['Sentence 5.', 'Sentence 6.']);
  });

  it('is never written to device storage', async () => {
    const { room } = await renderTurn({ sentenceCount: 6 });

    await advanceTime(3000);

    const storedCache = await AsyncStorage.getItem('balladry.queryCache');
    expect(storedCache).toContain(room.seedText);
    expect(storedCache).not.toContain('Sentence 6.');
  });

  it('collapses a sentence once its writer is blocked', async () => {
    await renderTurn({ sentenceCount: 2 }, (server) =>
      server.addHandlers(defineHandler('post', '/me/blocks', () => undefined)),
    );

    await pressControl('Report sentence 2');
    await pressControl(/^Block/);

    expect(getContext()).toEqual(['Sentence 1.']);
  });

  it('tells the last writer about the ending', async () => {
    await renderTurn({ sentenceCount: 4, cap: 5 });

    expect(screen.getByText('You’re writing the ending.')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  it('confirms with "Passed on." and returns to Write home', async () => {
    const { room } = await renderTurn();

    await submitSentence(SENTENCE);
    expect(screen.getByText('Passed on.')).toBeOnTheScreen();
    await advanceTime(2000);

    expect(getCurrentRouteName()).toBe('Write');
    expect(room.sentences.at(-1)?.text).toBe(SENTENCE);
  });

  it('acceptance check 6: the fifth of five sentences completes the story and opens the Reveal', async () => {
    const { room } = await renderTurn({ sentenceCount: 4, cap: 5 });

    await submitSentence(SENTENCE);
    await advanceTime(2000);

    expect(room.status).toBe('complete');
    expect(getCurrentRouteName()).toBe('Reveal');
  });

  it('goes straight to the next turn in a solo room', async () => {
    await renderTurn({ kind: 'solo' });

    await submitSentence(SENTENCE);

    expect(getContext()).toEqual([SENTENCE, 'The narrator had seen this coming.']);
    expect(getInput()).toHaveDisplayValue('');
  });

  it('keeps the draft and the lock when moderation rejects the sentence', async () => {
    const { room } = await renderTurn({}, (server) =>
      server.addHandlers(defineRefusal('post', SUBMIT_ROUTE, 422, 'CONTENT_REJECTED')),
    );

    await submitSentence(SENTENCE);

    expect(screen.getByText('Try another line.')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue(SENTENCE);
    expect(room.lock).not.toBeNull();
  });

  it('retries a failed submit with the same idempotency key', async () => {
    const { server } = await renderTurn({}, (server) =>
      server.addHandlers(defineRefusal('post', SUBMIT_ROUTE, 500, 'INTERNAL_ERROR')),
    );
    await submitSentence(SENTENCE);
    server.addHandlers(...turnHandlers);

    await pressControl('Submit');

    const keys = server
      .getRequests(`POST ${SUBMIT_ROUTE}`)
      .map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('sends a first contribution only after the community rules are accepted', async () => {
    const { room } = await renderTurn({}, (server) => (server.user.hasAcceptedRules = false));
    await submitSentence(SENTENCE);
    expect(room.sentences).toHaveLength(1);

    await pressControl('I agree');

    expect(room.sentences).toHaveLength(2);
  });
});

describe('draft', () => {
  it('survives a restart', async () => {
    const { restartApp } = await renderTurn();
    await enterText('Your sentence', SENTENCE);

    await restartApp();
    await pressControl('Write next');

    expect(getInput()).toHaveDisplayValue(SENTENCE);
  });

  it('is deleted once submitted', async () => {
    const { room } = await renderTurn();

    await submitSentence(SENTENCE);

    expect(await readDraft(room.id)).toBe('');
  });
});
