import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';
import { drawIcon } from '../../../src/generator/image/drawing/icons.js';

describe('drawIcon', () => {
  it('leaves the hole in each cereal ring of the bowl open', () => {
    const context = createCanvas(512, 512).getContext('2d');
    const iconBounds = { x: 40, y: 65, width: 432, height: 387 };

    drawIcon(context, { iconName: 'bowl-and-spoon' }, iconBounds, { fill: 'black' });

    const getAlpha = (x: number) => context.getImageData(x, 208, 1, 1).data[3];
    expect([92, 112, 176, 240].map(getAlpha)).toEqual([255, 0, 0, 0]);
  });
});
