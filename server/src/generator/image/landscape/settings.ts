import type { Setting } from '../scene/scene.js';
import {
  drawCottage,
  drawFloorLight,
  drawHeadstone,
  drawStreetLamp,
  drawWallDecor,
  drawRoom,
  drawSkyline,
} from './architecture.js';
import { drawCavern, drawDeepWater } from './enclosures.js';
import { drawAuroraSky, drawOpenSky, drawOuterSpace } from './sky.js';
import type { StagePainter } from './stage.js';
import {
  drawBoulders,
  drawCraters,
  drawHills,
  drawMesas,
  drawPeaks,
  drawStalactites,
  drawWater,
} from './terrain.js';
import {
  drawBroadleafTree,
  drawCactus,
  drawDeadTree,
  drawFern,
  drawFishSchool,
  drawGrass,
  drawKelp,
  drawPalm,
  drawPine,
  drawPropRow,
  drawWildflowers,
  type PropPainter,
} from './vegetation.js';

/** The painters of one setting, by layer from back to front. */
interface SettingRecipe {
  backdrop: StagePainter;
  far: StagePainter[];
  middle: StagePainter[];
  /** Drawn on the foreground terrain. */
  groundCover: StagePainter[];
  /** How far the main subject's footing rises above the rest of the foreground. */
  moundHeight: number;
  hasOpenSky: boolean;
}

function createHillPainter(
  nearness: number,
  amplitude?: number,
  wavelength?: number,
): StagePainter {
  return (context, stage) => void drawHills(context, stage, nearness, amplitude, wavelength);
}

/** Hills with props of the given height along their crest. */
function createRidgePainter(
  nearness: number,
  drawProp: PropPainter,
  height: number,
  spacing: number,
): StagePainter {
  return (context, stage) =>
    drawPropRow(context, stage, drawProp, {
      profile: drawHills(context, stage, nearness, 26),
      nearness,
      height,
      spacing,
    });
}

function createGroundPropPainter(
  drawProp: PropPainter,
  height: number,
  spacing: number,
): StagePainter {
  return (context, stage) =>
    drawPropRow(context, stage, drawProp, {
      profile: stage.getGroundY,
      nearness: 2,
      height,
      spacing,
    });
}

function createPeakPainter(nearness: number, maxHeight: number): StagePainter {
  return (context, stage) => drawPeaks(context, stage, nearness, maxHeight);
}

function createSkylinePainter(nearness: number, maxHeight: number): StagePainter {
  return (context, stage) => drawSkyline(context, stage, nearness, maxHeight);
}

const OUTDOORS = {
  backdrop: drawOpenSky,
  groundCover: [drawGrass],
  moundHeight: 60,
  hasOpenSky: true,
};

export const SETTING_RECIPES: Record<Setting, SettingRecipe> = {
  meadow: {
    ...OUTDOORS,
    far: [createHillPainter(0, 44), createRidgePainter(0.35, drawBroadleafTree, 52, 110)],
    middle: [createRidgePainter(0.85, drawBroadleafTree, 150, 150)],
    groundCover: [drawWildflowers],
  },
  forest: {
    ...OUTDOORS,
    far: [createRidgePainter(0, drawPine, 90, 20), createRidgePainter(0.4, drawPine, 150, 34)],
    middle: [createRidgePainter(0.95, drawPine, 340, 74)],
  },
  mountains: {
    ...OUTDOORS,
    far: [createPeakPainter(0.1, 270), createPeakPainter(0.55, 170)],
    middle: [createRidgePainter(1, drawPine, 90, 30)],
    groundCover: [drawBoulders],
    moundHeight: 72,
  },
  desert: {
    ...OUTDOORS,
    far: [drawMesas, createHillPainter(0.15, 12)],
    middle: [createHillPainter(0.5, 28, 800), createRidgePainter(0.9, drawCactus, 130, 170)],
    groundCover: [drawBoulders],
    moundHeight: 40,
  },
  arctic: {
    ...OUTDOORS,
    backdrop: drawAuroraSky,
    far: [createPeakPainter(-0.5, 190), drawWater],
    middle: [],
    groundCover: [drawBoulders],
  },
  jungle: {
    ...OUTDOORS,
    far: [
      createRidgePainter(0, drawBroadleafTree, 70, 22),
      createRidgePainter(0.4, drawPalm, 220, 100),
    ],
    middle: [createRidgePainter(0.95, drawPalm, 450, 140)],
    groundCover: [drawGrass, createGroundPropPainter(drawFern, 64, 110)],
  },
  sea: {
    ...OUTDOORS,
    far: [drawWater],
    middle: [],
    groundCover: [drawBoulders],
    moundHeight: 76,
  },
  underwater: {
    backdrop: drawDeepWater,
    far: [drawFishSchool, createRidgePainter(0.55, drawKelp, 200, 60)],
    middle: [createRidgePainter(1, drawKelp, 330, 62)],
    groundCover: [drawBoulders, createGroundPropPainter(drawKelp, 110, 90)],
    moundHeight: 20,
    hasOpenSky: false,
  },
  city: {
    ...OUTDOORS,
    far: [createSkylinePainter(0.1, 450)],
    middle: [createSkylinePainter(0.85, 330)],
    groundCover: [createGroundPropPainter(drawStreetLamp, 170, 300)],
    moundHeight: 0,
  },
  village: {
    ...OUTDOORS,
    far: [createHillPainter(0, 50), createRidgePainter(0.4, drawCottage, 56, 80)],
    middle: [createRidgePainter(0.9, drawCottage, 116, 118)],
    moundHeight: 46,
  },
  graveyard: {
    ...OUTDOORS,
    far: [
      createRidgePainter(0.05, drawDeadTree, 120, 170),
      createRidgePainter(0.45, drawHeadstone, 38, 52),
    ],
    middle: [createRidgePainter(0.95, drawDeadTree, 430, 210)],
    groundCover: [drawGrass, createGroundPropPainter(drawHeadstone, 56, 150)],
  },
  interior: {
    backdrop: drawRoom,
    far: [],
    middle: [drawWallDecor],
    groundCover: [drawFloorLight],
    moundHeight: 0,
    hasOpenSky: false,
  },
  cave: {
    backdrop: drawCavern,
    far: [],
    middle: [],
    groundCover: [drawStalactites, drawBoulders],
    moundHeight: 60,
    hasOpenSky: false,
  },
  space: {
    backdrop: drawOuterSpace,
    far: [],
    middle: [drawCraters],
    groundCover: [drawBoulders],
    moundHeight: 56,
    hasOpenSky: false,
  },
};
