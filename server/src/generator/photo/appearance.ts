import type { PhotoDescription } from '../generator.js';
import { CHANNEL_COUNT, readSquarePixels } from './pixels.js';

const SAMPLE_SIDE_PX = 32;
/** Below this chroma, from 0 to 1, a pixel is black, grey or white. */
const MIN_CHROMA = 0.08;
/** A colourless pixel's vote; a coloured one votes with its chroma, because colour is what people notice. */
const ACHROMATIC_WEIGHT = 0.03;

/** Each entry holds the exclusive upper bound of a range and the range's name. */
type Scale<Name> = readonly (readonly [number, Name])[];

// prettier-ignore
const HUE_DEGREE_SCALE: Scale<string> = [
  [15, 'red'], [42, 'orange'], [68, 'yellow'], [165, 'green'], [190, 'turquoise'], [255, 'blue'],
  [295, 'purple'], [345, 'pink'], [Infinity, 'red'],
];
// prettier-ignore
const GREY_SCALE: Scale<string> = [[0.2, 'black'], [0.8, 'grey'], [Infinity, 'white']];
// prettier-ignore
const LUMA_SCALE: Scale<PhotoDescription['light']> = [
  [0.18, 'dark'], [0.36, 'dim'], [0.58, 'soft'], [Infinity, 'bright'],
];

function findRangeName<Name>(scale: Scale<Name>, value: number): Name {
  return scale.find(([upperBound]) => value < upperBound)![1];
}

/** Channels range from 0 to 1. */
function nameColor(red: number, green: number, blue: number): { name: string; weight: number } {
  const value = Math.max(red, green, blue);
  const chroma = value - Math.min(red, green, blue);
  if (chroma < MIN_CHROMA)
    return { name: findRangeName(GREY_SCALE, value), weight: ACHROMATIC_WEIGHT };

  const hueRadians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const name = findRangeName(HUE_DEGREE_SCALE, ((hueRadians * 180) / Math.PI + 360) % 360);
  const isMutedOrange = name === 'orange' && (value < 0.65 || chroma < 0.35);
  if (isMutedOrange) return { name: value < 0.7 ? 'brown' : 'beige', weight: chroma };
  return { name, weight: chroma };
}

/** Names the most noticeable colour of `image` and its light, from the mean Rec. 709 luma. */
export async function describeAppearance(
  image: Uint8Array,
): Promise<Omit<PhotoDescription, 'objects'>> {
  const pixels = await readSquarePixels(image, SAMPLE_SIDE_PX, 'fill');
  const votes = new Map<string, number>();
  let lumaSum = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const [red = 0, green = 0, blue = 0] = [...pixels.subarray(offset, offset + CHANNEL_COUNT)].map(
      (byte) => byte / 255,
    );
    const { name, weight } = nameColor(red, green, blue);
    votes.set(name, (votes.get(name) ?? 0) + weight);
    lumaSum += 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }
  const [colorName] = [...votes].reduce((best, vote) => (vote[1] > best[1] ? vote : best));
  return { colorName, light: findRangeName(LUMA_SCALE, lumaSum / SAMPLE_SIDE_PX ** 2) };
}
