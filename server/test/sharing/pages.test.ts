import { load } from 'cheerio';
import { describe, expect, it } from 'vitest';
import { STATIC_FILE_NAMES } from '../../src/sharing/pageRenderer.js';
import { createCompleteStory, createRevealedStory, STORY_TEXTS } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const MARKUP = '"><script>alert(1)</script> {{title}} $&';

const server = await setUpTestServer({
  environment: {
    APPLE_APP_ID: 'ABCDE12345.app.balladry',
    ANDROID_PACKAGE_NAME: 'app.balladry',
    ANDROID_CERTIFICATE_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()} `,
  },
});

const loadPage = async (path: string) => load((await server.anonymous.get(path).expect(200)).text);

describe('the invite page', () => {
  it('shows the code and a link into the app', async () => {
    const page = await loadPage('/join/k7m4qx');

    expect(page('.code').text()).toBe('K7M4QX');
    expect(page('a:contains("Open in Balladry")').attr('href')).toBe('balladry://join/K7M4QX');
  });

  it('allows no script', async () => {
    const { headers } = await server.anonymous.get('/join/K7M4QX');

    expect(headers['content-security-policy']).toMatch(/^default-src 'none'(?!.*script)/);
  });
});

describe('the story page', () => {
  it('shows the cover, sentences, awards and song', async () => {
    const { room } = await createRevealedStory(server);

    const page = await loadPage(`/stories/${room.id}`);

    const counts = ['.artwork', 'li', 'li .award', 'audio'].map(
      (selector) => page(selector).length,
    );
    expect(counts).toEqual([1, 5, 3, 1]);
  });

  it("shows the narrator's reason for each award", async () => {
    const { room } = await createRevealedStory(server);

    const page = await loadPage(`/stories/${room.id}`);

    expect(page('.citation.gold .reason').text()).toBe('The fake gold citation.');
  });

  it('says so while the song is missing', async () => {
    server.generator.generateSong.mockRejectedValue(new Error('Song failure'));
    const { room } = await createRevealedStory(server);

    const page = await loadPage(`/stories/${room.id}`);

    expect(page('.song h2').text()).toBe('The song isn’t ready yet');
  });

  it('does not name the author of a removed sentence', async () => {
    const { room } = await createRevealedStory(server);
    await server.query('update sentences set removed_at = now() where index = 4');

    const page = await loadPage(`/stories/${room.id}`);

    expect(page('li:last-child p').text()).toBe('This sentence was removed.');
  });

  it('opens from a link that includes the punctuation after it', async () => {
    const { room } = await createRevealedStory(server);

    await server.anonymous.get(`/stories/${room.id}).`).expect(200);
  });

  it('has an absolute Open Graph image', async () => {
    const { room } = await createRevealedStory(server);

    const page = await loadPage(`/stories/${room.id}`);

    expect(page('[property="og:image"]').attr('content')).toMatch(
      /^https:\/\/balladry\.example\/media\//,
    );
  });

  it('keeps markup as text', async () => {
    server.generator.generateSummary.mockResolvedValue({
      title: MARKUP,
      recap: MARKUP,
      mood: 'dark',
    });
    const { room } = await createRevealedStory(server, {}, [MARKUP, ...STORY_TEXTS.slice(1)]);

    const page = await loadPage(`/stories/${room.id}`);

    expect(page('li .sentence').eq(1).text()).toBe(MARKUP);
    expect(page('[property="og:title"]').attr('content')).toBe(MARKUP);
  });

  it('does not exist before the reveal', async () => {
    const { room } = await createCompleteStory(server);

    await server.anonymous.get(`/stories/${room.id}`).expect(404);
  });

  it('exists for an invite-only story once it is published', async () => {
    const { room, creator } = await createRevealedStory(server, { visibility: 'invite' });
    await server.anonymous.get(`/stories/${room.id}`).expect(404);

    await creator.put(`/rooms/${room.id}/publication`, { isPublished: true });

    await server.anonymous.get(`/stories/${room.id}`).expect(200);
  });
});

describe('supporting files', () => {
  it.each(STATIC_FILE_NAMES)('serves %s', async (name) => {
    await server.anonymous.get(`/static/${name}`).expect(200);
  });

  it('associates the iOS app', async () => {
    const { body } = await server.anonymous.get('/.well-known/apple-app-site-association');

    expect(body.applinks.details[0].appIDs).toEqual(['ABCDE12345.app.balladry']);
  });

  it('associates the Android app', async () => {
    const { body } = await server.anonymous.get('/.well-known/assetlinks.json');

    expect(body[0].target.sha256_cert_fingerprints).toEqual([FINGERPRINT]);
  });
});
