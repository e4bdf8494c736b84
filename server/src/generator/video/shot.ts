import { createRandomSource, pickItem } from '../random.js';
import type { Point } from '../image/drawing/geometry.js';
import { type Palette, pickPalette } from '../image/drawing/palettes.js';
import { type Context, drawIsolated, fillBox } from '../image/drawing/shapes.js';
import { createLandscape } from '../image/landscape/landscape.js';
import { BLEED, type Layer } from '../image/landscape/stage.js';
import type { Scene } from '../image/scene/scene.js';
import { createSprite, drawSprite, FRAME_BOX } from './frame.js';

export interface ShotPlan {
  scene: Scene;
  randomSeed: number;
  durationSec: number;
  hasEntrance: boolean;
}

export interface Shot {
  palette: Palette;
  /** The point of interest, from which a transition to this shot opens. */
  focus: Point;
  draw(context: Context, timeSec: number): void;
}

const GROUND_Y = 1170;
/** Below this level every landscape is plain foreground. */
const LANDSCAPE_HEIGHT = 1340;
const ORBIT_DISTANCE = 84;
/** When a shot opens, its layers rise into place like the pages of a pop-up book. */
const ENTRANCE_DURATION_SEC = 1.1;
const ENTRANCE_DISTANCE = 260;

function prerenderLayer(layer: Layer): Layer {
  if (layer.isAnimated) return layer;
  const area = { x: -BLEED, y: 0, width: FRAME_BOX.width + 2 * BLEED, height: LANDSCAPE_HEIGHT };
  const sprite = createSprite(area, (context) => layer.draw(context, 0));
  return { ...layer, draw: (context) => drawSprite(context, sprite) };
}

/**
 * A multiplane camera that orbits the subject: the foreground and the sky hold still, which keeps
 * the bit rate low, while the layers between them slide.
 */
export function createShot({ scene, randomSeed, durationSec, hasEntrance }: ShotPlan): Shot {
  const random = createRandomSource(randomSeed);
  const palette = pickPalette(random, scene);
  const panDirection = pickItem(random, [-1, 1]);
  const subjectX = pickItem(random, [450, 512, 574]);
  const layers = createLandscape(
    { scene, palette, random },
    {
      height: LANDSCAPE_HEIGHT,
      horizonY: 1010,
      groundY: GROUND_Y,
      subjectX,
      subjectSize: 500,
      ceilingY: 340,
    },
  ).layers.map(prerenderLayer);

  return {
    palette,
    focus: { x: subjectX, y: GROUND_Y - 320 },
    draw(context, timeSec) {
      const orbitOffset = panDirection * ORBIT_DISTANCE * (1 - (2 * timeSec) / durationSec);
      const entranceOffset = hasEntrance
        ? ENTRANCE_DISTANCE * Math.max(0, 1 - timeSec / ENTRANCE_DURATION_SEC) ** 3
        : 0;
      for (const { depth, draw } of layers) {
        drawIsolated(context, () => {
          if (depth > 0) context.translate(orbitOffset * (1 - depth), entranceOffset * depth);
          draw(context, timeSec);
        });
      }
      fillBox(context, { ...FRAME_BOX, y: LANDSCAPE_HEIGHT - 4 }, palette.ink);
    },
  };
}
