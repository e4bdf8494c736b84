import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_PHOTO_BYTES } from '../../src/text/limits.js';
import type { TestUser } from '../support/apiClient.js';
import { FAKE_IMAGE } from '../support/fakeGenerator.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

const uploadFile = (content: Buffer) => user.post('/media').attach('file', content, 'photo.heic');
const getUploadUrl = async () => (await uploadFile(Buffer.from('original bytes'))).body.url;

describe('POST /media', () => {
  it('stores the prepared photo, not the uploaded bytes', async () => {
    const response = await server.anonymous
      .get(await getUploadUrl())
      .expect('Content-Type', 'image/jpeg');

    expect(response.body).toEqual(FAKE_IMAGE);
  });

  it('rejects a file over 15 MB', async () => {
    const { body } = await uploadFile(Buffer.alloc(MAX_PHOTO_BYTES + 1)).expect(413);

    expect(body.code).toBe('PHOTO_TOO_LARGE');
  });

  it('names the cause of a rejected photo', async () => {
    server.generator.preparePhoto.mockResolvedValue({ isAccepted: false, reason: 'tooManyPixels' });

    expect((await uploadFile(FAKE_IMAGE)).body.code).toBe('PHOTO_TOO_MANY_PIXELS');
  });

  it('rejects a request without a file', async () => {
    await user.post('/media', {}).expect(400);
  });
});

describe('GET /media/:id', () => {
  it('serves a byte range', async () => {
    const response = await server.anonymous
      .get(await getUploadUrl())
      .set('Range', 'bytes=0-1')
      .expect(206)
      .expect('Content-Range', `bytes 0-1/${FAKE_IMAGE.length}`);

    expect(response.body).toEqual(FAKE_IMAGE.subarray(0, 2));
  });

  it('serves the whole object for a suffix range that is longer than it', async () => {
    const response = await server.anonymous.get(await getUploadUrl()).set('Range', 'bytes=-999999');

    expect(response.body).toEqual(FAKE_IMAGE);
  });

  it('rejects a range past the end', async () => {
    await server.anonymous
      .get(await getUploadUrl())
      .set('Range', 'bytes=999999-')
      .expect(416);
  });

  it.each([`${'0'.repeat(32)}.jpg`, '..%2Fpackage.json'])(
    'finds nothing at %s',
    async (mediaId) => {
      await server.anonymous.get(`/media/${mediaId}`).expect(404);
    },
  );
});
