import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { screenPhoto } from '../../../src/generator/photo/screening.js';

const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
  .png()
  .toBuffer();

describe('screenPhoto', () => {
  it('accepts a photo with a low explicit score', async () => {
    expect(await screenPhoto(image, async () => 0.1)).toMatchObject({ isAccepted: true });
  });

  it.each([0.9, Number.NaN])('refuses a photo whose explicit score is %d', async (score) => {
    expect(await screenPhoto(image, async () => score)).toEqual({
      isAccepted: false,
      reason: 'explicit',
    });
  });

  it('fails when the classifier fails', async () => {
    const failScoring = () => Promise.reject(new Error('classifier failed'));

    await expect(screenPhoto(image, failScoring)).rejects.toThrow('classifier failed');
  });
});
