import { computeSmoothstep, type Circle } from '../drawing/geometry.js';
import { fitIcon } from '../drawing/icons.js';
import type { Context } from '../drawing/shapes.js';
import { isHovering, type Subject } from '../scene/scene.js';
import { createCastLayer, type PlacedSubject, placeOnlooker, placeSubjects } from './cast.js';
import { SETTING_RECIPES } from './settings.js';
import { createCloudLayer } from './sky.js';
import {
  type ArtDirection,
  createNoiseProfile,
  type Framing,
  type Layer,
  LEFT_EDGE,
  type Profile,
  RIGHT_EDGE,
  type Stage,
  type StagePainter,
} from './stage.js';
import { fillBelowProfile } from './terrain.js';
import { createParticleLayer, drawFog, drawLightning } from './weather.js';

interface Landscape {
  /** From back to front. */
  layers: Layer[];
  placedSubjects: PlacedSubject[];
}

const BACKLIGHT_RADIUS_RATIO = 0.58;
const SHORE_DEPTH = 78;

/** The foreground is a plateau under a standing subject and a bay around a floating one. */
function createGroundProfile(
  { scene, random }: ArtDirection,
  { groundY, subjectX, subjectSize }: Framing,
): Profile {
  const { moundHeight } = SETTING_RECIPES[scene.setting];
  const getUnevenness = createNoiseProfile(random, 0, moundHeight === 0 ? 0 : 7, 260);
  const isBay = scene.subjects[0]?.placement === 'water';
  return (x) => {
    const slope = computeSmoothstep(subjectSize * 0.2, subjectSize * 0.85, Math.abs(x - subjectX));
    const drop = isBay ? SHORE_DEPTH * (1 - 0.7 * slope) : moundHeight * slope;
    return groundY + drop + getUnevenness(x) * slope;
  };
}

/** The backlight surrounds a hovering subject, and sinks behind a low, wide one. */
function getBacklightAltitudeRatio(subject: Subject | undefined): number {
  if (subject === undefined || isHovering(subject)) return 0.76;
  return 0.25 + 0.35 * fitIcon(subject, { x: 0, y: 0, width: 1, height: 1 }).height;
}

function locateBacklight(
  { scene }: ArtDirection,
  { groundY, subjectX, subjectSize }: Framing,
): Circle {
  const [mainSubject] = scene.subjects;
  const altitude = subjectSize * getBacklightAltitudeRatio(mainSubject);
  return { x: subjectX, y: groundY - altitude, radius: subjectSize * BACKLIGHT_RADIUS_RATIO };
}

const drawGround: StagePainter = (context, stage) =>
  fillBelowProfile(context, stage, stage.getGroundY, stage.palette.ink);

function createStaticLayers(stage: Stage, depth: number, painters: StagePainter[]): Layer[] {
  const drawLayer = (context: Context): void => painters.forEach((paint) => paint(context, stage));
  return painters.length === 0 ? [] : [{ depth, isAnimated: false, draw: drawLayer }];
}

export function createLandscape(direction: ArtDirection, framing: Framing): Landscape {
  const stage: Stage = {
    ...direction,
    ...framing,
    bounds: { x: LEFT_EDGE, y: 0, width: RIGHT_EDGE - LEFT_EDGE, height: framing.height },
    backlight: locateBacklight(direction, framing),
    getGroundY: createGroundProfile(direction, framing),
  };
  const { setting, weather } = stage.scene;
  const recipe = SETTING_RECIPES[setting];
  const placedSubjects = placeSubjects(stage);
  const layers = [
    ...createStaticLayers(stage, 0, [
      recipe.backdrop,
      ...(weather === 'storm' ? [drawLightning] : []),
    ]),
    ...(recipe.hasOpenSky ? [createCloudLayer(stage)] : []),
    ...createStaticLayers(stage, 0.35, recipe.far),
    ...createStaticLayers(stage, 0.65, [...recipe.middle, ...(weather === 'fog' ? [drawFog] : [])]),

    createCastLayer(stage, [...placedSubjects, ...placeOnlooker(stage, placedSubjects)]),
    ...createStaticLayers(stage, 1, [drawGround, ...recipe.groundCover]),
    createParticleLayer(stage),
  ];
  return { layers, placedSubjects };
}

/** Draws a still of the scene, and returns the story's subjects that it shows. */
export function drawLandscape(
  context: Context,
  direction: ArtDirection,
  framing: Framing,
): PlacedSubject[] {
  const { layers, placedSubjects } = createLandscape(direction, framing);
  for (const layer of layers) layer.draw(context, 0, 0);
  return placedSubjects;
}
