import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FakeServer } from '@test/api/fakeServer';
import { addRevealedStory } from '@test/api/revealedStory';
import { enableScreenReader, getAnnouncements, pressControl } from '@test/interactions';
import { advanceTime } from '@test/renderApp';
import { renderReveal } from '@test/renderReveal';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const COVER_TIME_MS = 1700;
const READING_TIME_MS = 1700;
const SENTENCE_COUNT = 5;

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

async function renderUnreadReveal() {
  const server = new FakeServer();
  const { room } = addRevealedStory(server, { room: { hasUnreadReveal: true } });
  await renderReveal(server, room.id);
  return room;
}

function countShownSentences() {
  return screen.queryAllByText(/^Sentence \d\.$/).length;
}

async function showEverySentence() {
  for (let pressCount = 0; pressCount < SENTENCE_COUNT; pressCount += 1) await pressControl('Next');
}

describe('the first view of a reveal', () => {
  it('starts with the cover alone', async () => {
    await renderUnreadReveal();

    expect(countShownSentences()).toBe(0);
  });

  it('shows the first sentence after the cover time', async () => {
    await renderUnreadReveal();

    await advanceTime(COVER_TIME_MS);

    expect(countShownSentences()).toBe(1);
  });

  it('adds a sentence after the reading time', async () => {
    await renderUnreadReveal();
    await pressControl('Next');

    await advanceTime(READING_TIME_MS);

    expect(countShownSentences()).toBe(2);
  });

  it('announces each new sentence', async () => {
    await renderUnreadReveal();

    await pressControl('Next');

    expect(getAnnouncements().at(-1)).toBe('Sentence 1.');
  });

  it('waits for "Next" while a screen reader is on', async () => {
    enableScreenReader();
    await renderUnreadReveal();
    await pressControl('Next');

    await advanceTime(READING_TIME_MS);

    expect(countShownSentences()).toBe(1);
  });

  it('holds back the awards until after the last sentence', async () => {
    await renderUnreadReveal();
    await showEverySentence();
    expect(screen.queryByText('Gold')).toBeNull();

    await pressControl('Awards');

    expect(screen.getByText('For nerve.')).toBeOnTheScreen();
  });

  it('shows confetti with the awards', async () => {
    await renderUnreadReveal();
    await showEverySentence();

    await pressControl('Awards');

    expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows everything on "Show all"', async () => {
    await renderUnreadReveal();

    await pressControl('Show all');

    expect(countShownSentences()).toBe(SENTENCE_COUNT);
  });

  it('shows everything at once with reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderUnreadReveal();

    expect(countShownSentences()).toBe(SENTENCE_COUNT);
  });

  it('marks the reveal as read', async () => {
    const room = await renderUnreadReveal();

    expect(room.hasUnreadReveal).toBe(false);
  });
});
