import { useWindowDimensions } from 'react-native';

const ARTWORK_ASPECT_RATIO = 0.95;
const MAX_ARTWORK_HEIGHT_RATIO = 0.5;

/** How far the title block reaches up into the bottom of the artwork. */
export const TITLE_OVERLAP = 52;

/** The width of the sentence numbers, which the sentence text is indented by. */
export const NUMBER_COLUMN_WIDTH = 28;

export function useArtworkHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width * ARTWORK_ASPECT_RATIO, height * MAX_ARTWORK_HEIGHT_RATIO);
}
