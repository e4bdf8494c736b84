import { Path2D } from '@napi-rs/canvas';
import { drawCoverArtwork } from '../image/cover.js';
import { applyOpacity, mixColors } from '../image/drawing/color.js';
import { TYPEFACES } from '../image/drawing/fonts.js';
import { type Box, computeSmoothstep, createRange, getCenter } from '../image/drawing/geometry.js';
import { releaseCanvas } from '../image/drawing/raster.js';
import {
  type Context,
  createVerticalGradient,
  drawIsolated,
  fillBox,
  fillCircle,
  fillPolygon,
  fillRoundedBox,
  strokeCircle,
} from '../image/drawing/shapes.js';
import { drawText } from '../image/drawing/text.js';
import type { AnalyzedStory } from '../image/scene/extractScene.js';
import { createSprite, drawSprite, FRAME_BOX, type Sprite } from './frame.js';

const APP_NAME = 'Balladry';
const TAGLINE = 'One sentence, then pass it on';
const BRAND_COLORS = {
  background: '#14102A',
  amber: '#FFB74D',
  text: '#F5F3FF',
  textSecondary: '#B0A6D9',
};
/** The outline in the app's assets/logo.svg, and its bounds. */
const LOGO_PATH = new Path2D(
  'M312 214Q312 200 325 194L404 158Q424 150 424 171V418C468 376 524 354 582 356C686 360 752 440 732 542C708 664 540 770 334 874L507 605A52 52 0 1 0 480 589L312 862Z',
);
const LOGO_BOUNDS: Box = { x: 312, y: 154, width: 424, height: 720 };

const SLEEVE_BOX: Box = { x: 202, y: 380, width: 620, height: 620 };
const RECORD_RADIUS = 296;
/** How far the sleeve moves left and the record right as the record slides out. */
const SLIDE_DISTANCE = 128;
const RECORD_RADIANS_PER_SEC = 3.5;

function drawLogo(context: Context, x: number, y: number, height: number, color: string): void {
  const scale = height / LOGO_BOUNDS.height;
  drawIsolated(context, () => {
    context.translate(x - LOGO_BOUNDS.x * scale, y - LOGO_BOUNDS.y * scale);
    context.scale(scale, scale);
    context.fillStyle = color;
    context.fill(LOGO_PATH);
  });
}

/** The title on a plate at the top of every shot. */
export function createTitlePlate(title: string): Sprite {
  const plate = { x: 132, y: 150, width: 760, height: 116 };
  return createSprite(plate, (context) => {
    fillRoundedBox(context, plate, plate.height / 2, applyOpacity(BRAND_COLORS.background, 0.72));
    drawLogo(context, plate.x + 50, plate.y + 26, 64, BRAND_COLORS.amber);
    const titleBox = {
      x: plate.x + 110,
      y: plate.y + 8,
      width: plate.width - 170,
      height: plate.height - 16,
    };
    drawText(context, title, titleBox, {
      typeface: TYPEFACES.story,
      maxFontSize: 48,
      color: BRAND_COLORS.text,
    });
  });
}

function drawRecord(context: Context, labelColor: string, rotation: number): void {
  const center = { x: 0, y: 0 };
  fillCircle(context, { ...center, radius: RECORD_RADIUS }, '#08060F');
  for (const radius of createRange(130, RECORD_RADIUS - 10, 19))
    strokeCircle(context, { ...center, radius }, '#2A2440', 2.5);
  fillPolygon(
    context,
    [center, { x: 262, y: -135 }, { x: 290, y: -50 }],
    applyOpacity(BRAND_COLORS.text, 0.1),
  );
  fillCircle(context, { ...center, radius: 108 }, labelColor);
  context.rotate(rotation);
  drawLogo(context, -34, -66, 132, BRAND_COLORS.background);
}

/** Returns a function that draws the closing card: the record slides out of the story's sleeve. */
export function createClosingCard(
  story: AnalyzedStory,
): (context: Context, timeSec: number) => void {
  const { canvas: artwork, palette, drawTitle } = drawCoverArtwork(story);
  drawTitle();
  const sleeve = createSprite(SLEEVE_BOX, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(artwork, SLEEVE_BOX.x, SLEEVE_BOX.y, SLEEVE_BOX.width, SLEEVE_BOX.height);
  });
  releaseCanvas(artwork);
  const backdrop = createSprite(FRAME_BOX, (context) => {
    const tint = mixColors(palette.near, BRAND_COLORS.background, 0.15);
    fillBox(
      context,
      FRAME_BOX,
      createVerticalGradient(context, 0, 1400, [tint, BRAND_COLORS.background]),
    );
    drawText(
      context,
      story.title.text,
      { x: 72, y: 1060, width: 880, height: 230 },
      { typeface: TYPEFACES.story, maxFontSize: 84, color: BRAND_COLORS.text },
    );
    drawLogo(context, 306, 1376, 104, BRAND_COLORS.amber);
    drawText(
      context,
      APP_NAME,
      { x: 382, y: 1370, width: 420, height: 124 },
      {
        typeface: TYPEFACES.softSerif,
        maxFontSize: 80,
        horizontalAlignment: 'left',
        color: BRAND_COLORS.amber,
      },
    );
    drawText(
      context,
      TAGLINE,
      { x: 72, y: 1516, width: 880, height: 56 },
      { typeface: TYPEFACES.label, maxFontSize: 30, color: BRAND_COLORS.textSecondary },
    );
  });

  return (context, timeSec) => {
    const slide = SLIDE_DISTANCE * computeSmoothstep(0.4, 1.5, timeSec);
    const center = getCenter(SLEEVE_BOX);
    drawSprite(context, backdrop);
    drawIsolated(context, () => {
      context.translate(center.x + 1.2 * slide, center.y);
      drawRecord(context, palette.accents[0], timeSec * RECORD_RADIANS_PER_SEC);
    });
    drawIsolated(context, () => {
      context.translate(-slide * 1.1, 0);
      drawSprite(context, sleeve);
    });
  };
}
