import type { Point } from '../image/drawing/geometry.js';
import { type Palette, pickPalette } from '../image/drawing/palettes.js';
import { releaseCanvas } from '../image/drawing/raster.js';
import { drawIsolated, fillBox } from '../image/drawing/shapes.js';
import { createLandscape } from '../image/landscape/landscape.js';
import { SETTING_RECIPES } from '../image/landscape/settings.js';
import { BLEED, type Layer } from '../image/landscape/stage.js';
import type { Scene } from '../image/scene/scene.js';
import { createRandomSource, pickItem } from '../random.js';
import { createSprite, drawSprite, FRAME_BOX, type Sprite } from './frame.js';

interface ShotPlan {
  scene: Scene;
  randomSeed: number;
  durationSec: number;
  hasEntrance: boolean;
}

export interface Shot {
  palette: Palette;
  /** The point of interest, from which a transition to this shot opens. */
  focus: Point;
  draw: Layer['draw'];
  /** Frees the prerendered layers; the shot cannot be drawn afterwards. */
  releasePixels(): void;
}

const GROUND_Y = 1170;
/** Below this level every landscape is plain foreground. */
const LANDSCAPE_HEIGHT = 1340;
/** Under an open sky, no tree, peak or tower reaches above this level. */
const TERRAIN_TOP_Y = 600;
const ORBIT_DISTANCE = 84;
/** When a shot opens, its layers rise into place like the pages of a pop-up book. */
const ENTRANCE_DURATION_SEC = 1.1;
const ENTRANCE_DISTANCE = 260;

function prerenderLayer(layer: Layer, { setting }: Scene): Sprite {
  const y = layer.depth > 0 && SETTING_RECIPES[setting].hasOpenSky ? TERRAIN_TOP_Y : 0;
  const bleed = layer.depth > 0 && layer.depth < 1 ? BLEED : 0;
  const area = { x: -bleed, y, width: FRAME_BOX.width + 2 * bleed, height: LANDSCAPE_HEIGHT - y };
  return createSprite(area, (context) => layer.draw(context, 0, 0));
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
  ).layers.map((layer) => ({
    ...layer,
    sprite: layer.isAnimated ? undefined : prerenderLayer(layer, scene),
  }));

  return {
    palette,
    focus: { x: subjectX, y: GROUND_Y - 320 },
    draw(context, timeSec, pulse) {
      const orbitOffset = panDirection * ORBIT_DISTANCE * (1 - (2 * timeSec) / durationSec);
      const entranceOffset = hasEntrance
        ? ENTRANCE_DISTANCE * Math.max(0, 1 - timeSec / ENTRANCE_DURATION_SEC) ** 3
        : 0;
      for (const { depth, draw, sprite } of layers) {
        drawIsolated(context, () => {
          if (depth > 0) context.translate(orbitOffset * (1 - depth), entranceOffset * depth);
          if (sprite) drawSprite(context, sprite);
          else draw(context, timeSec, pulse);
        });
      }
      fillBox(context, { ...FRAME_BOX, y: LANDSCAPE_HEIGHT - 4 }, palette.ink);
    },
    releasePixels() {
      for (const { sprite } of layers) if (sprite) releaseCanvas(sprite.canvas);
    },
  };
}
