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
const PAN_DISTANCE = 30;
const ZOOM_RATIO = 0.07;

function prerenderLayer(layer: Layer): Layer {
  if (layer.isAnimated) return layer;
  const area = { x: -BLEED, y: 0, width: FRAME_BOX.width + 2 * BLEED, height: LANDSCAPE_HEIGHT };
  const sprite = createSprite(area, (context) => layer.draw(context, 0));
  return { ...layer, draw: (context) => drawSprite(context, sprite) };
}

/** A multiplane camera: it pans and pushes in, and each layer moves in proportion to its depth. */
export function createShot({ scene, randomSeed, durationSec }: ShotPlan): Shot {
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
      const progress = timeSec / durationSec;
      for (const { depth, draw } of layers) {
        drawIsolated(context, () => {
          const zoom = 1 + ZOOM_RATIO * depth * progress;
          context.translate(
            subjectX + panDirection * PAN_DISTANCE * depth * (1 - 2 * progress),
            GROUND_Y,
          );
          context.scale(zoom, zoom);
          context.translate(-subjectX, -GROUND_Y);
          draw(context, timeSec);
        });
      }
      fillBox(context, { ...FRAME_BOX, y: LANDSCAPE_HEIGHT - 4 }, palette.ink);
    },
  };
}
