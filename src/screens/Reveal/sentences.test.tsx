import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import { addRevealedStory, getSentence, type RevealedStory } from '@test/api/revealedStory';
import { pressControl } from '@test/interactions';
import { renderReveal } from '@test/renderReveal';

let server: FakeServer;
let story: RevealedStory;
beforeEach(() => {
  server = new FakeServer();
  story = addRevealedStory(server);
});

describe('sentences', () => {
  it('marks a twist', async () => {
    Object.assign(getSentence(story.room, 3), { kind: 'twist', isTwist: true });

    await renderReveal(server, story.room.id);

    expect(screen.getByText(/3 · Narrator’s twist/)).toBeOnTheScreen();
  });

  it('shows a notice in place of a removed sentence', async () => {
    Object.assign(getSentence(story.room, 3), { isRemoved: true, text: '' });

    await renderReveal(server, story.room.id);

    expect(screen.getByText('Removed by a moderator.')).toBeOnTheScreen();
  });

  it('hides a blocked writer’s sentence, also from the awards', async () => {
    getSentence(story.room, 2).author.isBlocked = true;

    await renderReveal(server, story.room.id);

    expect(screen.getByText('From a writer you blocked.')).toBeOnTheScreen();
    expect(screen.queryByText(/Sentence 2\./)).toBeNull();
  });

  it('shows a blocked writer’s sentence on request', async () => {
    getSentence(story.room, 2).author.isBlocked = true;
    await renderReveal(server, story.room.id);

    await pressControl('Show sentence 2');

    expect(screen.getByText('Sentence 2.')).toBeOnTheScreen();
  });
});

describe('likes', () => {
  it('stores a like', async () => {
    await renderReveal(server, story.room.id);

    await pressControl('Like sentence 2');

    expect(screen.getByRole('button', { name: 'Like sentence 2' })).toBeSelected();
    expect(story.reveal.likes).toMatchObject([{ sentenceId: getSentence(story.room, 2).id }]);
  });

  it('takes a like back on the second tap', async () => {
    await renderReveal(server, story.room.id);
    await pressControl('Like sentence 2');

    await pressControl('Like sentence 2');

    expect(story.reveal.likes).toEqual([]);
  });

  it('reverts a like that the server refuses', async () => {
    server.addHandlers(defineRefusal('put', '/sentences/{id}/like', 429, 'RATE_LIMITED'));
    await renderReveal(server, story.room.id);

    await pressControl('Like sentence 2');

    expect(screen.getByRole('button', { name: 'Like sentence 2' })).not.toBeSelected();
  });

  it('marks one sentence as most liked', async () => {
    story.reveal.likes = [
      { sentenceId: getSentence(story.room, 4).id, likeCount: 3, isLiked: false },
      { sentenceId: getSentence(story.room, 2).id, likeCount: 1, isLiked: false },
    ];

    await renderReveal(server, story.room.id);

    expect(screen.getAllByText('Most liked')).toHaveLength(1);
  });

  it('offers no like on the user’s own sentence', async () => {
    await renderReveal(server, story.room.id);

    expect(screen.queryByRole('button', { name: 'Like sentence 5' })).toBeNull();
  });
});
