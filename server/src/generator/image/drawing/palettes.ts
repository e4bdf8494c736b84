import type { Mood } from '../../generator.js';
import { pickItem, type RandomSource } from '../../random.js';
import type { Scene, TimeOfDay } from '../scene/scene.js';
import { mixColors } from './color.js';

export interface Palette {
  timeOfDay: TimeOfDay;
  /** From the zenith to the horizon. */
  sky: readonly [string, string, string];
  /** The sun, the moon and paper. */
  light: string;
  /** The most distant terrain. */
  far: string;
  /** The terrain just behind the subjects. */
  near: string;
  /** Silhouettes and the foreground. */
  ink: string;
  /** Poster colours, on each of which `ink` is legible. */
  accents: readonly [string, string, string];
}

const PAPER_COLOR = '#FBF1DF';

export const PALETTES: Record<Mood, readonly Palette[]> = {
  happy: [
    {
      timeOfDay: 'day',
      sky: ['#1F9BDE', '#86D9E6', '#FFF1B8'],
      light: '#FFFBE3',
      far: '#A9DFA0',
      near: '#2F9E6E',
      ink: '#0D3B42',
      accents: ['#FF705A', '#FFC93C', '#3CC8B4'],
    },
    {
      timeOfDay: 'day',
      sky: ['#FF8552', '#FFBE5C', '#FFF0B3'],
      light: '#FFFBEA',
      far: '#8FD6C2',
      near: '#1F9AA0',
      ink: '#12304F',
      accents: ['#FFD23F', '#FF7FA5', '#58C4F0'],
    },
    {
      timeOfDay: 'dusk',
      sky: ['#E8478B', '#FF8F66', '#FFD98A'],
      light: '#FFF6D6',
      far: '#F8967E',
      near: '#B8407A',
      ink: '#38124D',
      accents: ['#FFB238', '#FF6F91', '#6FD6C8'],
    },
    {
      timeOfDay: 'night',
      sky: ['#1B2A80', '#3F5FD0', '#9AD8F2'],
      light: '#FFEE9E',
      far: '#74A4E6',
      near: '#3450B4',
      ink: '#101848',
      accents: ['#FFD447', '#FF8066', '#66D9E8'],
    },
  ],
  dark: [
    {
      timeOfDay: 'day',
      sky: ['#33454F', '#6F8C8C', '#CBD6C2'],
      light: '#F3F2DF',
      far: '#8FA8A0',
      near: '#3B5559',
      ink: '#0A1216',
      accents: ['#E5533D', '#A9BFB0', '#D9B45B'],
    },
    {
      timeOfDay: 'dusk',
      sky: ['#1A0A1F', '#6E1230', '#E0452F'],
      light: '#FFD9A8',
      far: '#9C2A34',
      near: '#4E1128',
      ink: '#0D040D',
      accents: ['#F0483E', '#E8C9A0', '#C9737F'],
    },
    {
      timeOfDay: 'night',
      sky: ['#070B24', '#1D2F5E', '#5580A8'],
      light: '#E4F1F2',
      far: '#3F6490',
      near: '#1C2F55',
      ink: '#04060F',
      accents: ['#6FA8DC', '#E8604C', '#B8C7D9'],
    },
    {
      timeOfDay: 'night',
      sky: ['#0D0820', '#2B1B54', '#3F8F7F'],
      light: '#DDF7B5',
      far: '#37707A',
      near: '#22305A',
      ink: '#07040F',
      accents: ['#8FD16A', '#9F7FE8', '#E0C341'],
    },
    {
      timeOfDay: 'night',
      sky: ['#120D1C', '#38203C', '#9A4E3C'],
      light: '#FFCF8A',
      far: '#7A4650',
      near: '#3A2238',
      ink: '#0C0710',
      accents: ['#F29A4A', '#C98AA8', '#8FA8B8'],
    },
    {
      timeOfDay: 'dusk',
      sky: ['#10262C', '#3D5C50', '#D1A63C'],
      light: '#FBEFC0',
      far: '#8A8A4E',
      near: '#34493E',
      ink: '#081214',
      accents: ['#E6B53C', '#E0704A', '#7FB8A4'],
    },
    {
      timeOfDay: 'day',
      sky: ['#3A3358', '#857A9E', '#E6CFC8'],
      light: '#FBF0E6',
      far: '#A896B0',
      near: '#4E4368',
      ink: '#120E20',
      accents: ['#E8637A', '#B5A6D6', '#E0C08A'],
    },
  ],
  absurd: [
    {
      timeOfDay: 'day',
      sky: ['#00A9B8', '#6FE8CF', '#FFF59E'],
      light: '#FFFDE0',
      far: '#FFA3C7',
      near: '#E8479B',
      ink: '#2B0B4F',
      accents: ['#FF5FA8', '#FFE53D', '#2FE0CB'],
    },
    {
      timeOfDay: 'day',
      sky: ['#FF5D8F', '#FF9E7A', '#FFE66D'],
      light: '#F4FFE0',
      far: '#7FE0C3',
      near: '#5B6FE0',
      ink: '#1D1257',
      accents: ['#B8F23D', '#FF8A3D', '#8FA2FF'],
    },
    {
      timeOfDay: 'dusk',
      sky: ['#5B1FD1', '#D94FC4', '#FFA384'],
      light: '#EBFF66',
      far: '#FF6F9C',
      near: '#A82A8F',
      ink: '#240747',
      accents: ['#DFFF4F', '#FF6BB5', '#A985FF'],
    },
    {
      timeOfDay: 'night',
      sky: ['#16064A', '#5A1BB8', '#F0509E'],
      light: '#9CFFE8',
      far: '#B040B8',
      near: '#54198F',
      ink: '#11042E',
      accents: ['#4DF0D0', '#FF5CA8', '#FFD83D'],
    },
  ],
  tender: [
    {
      timeOfDay: 'day',
      sky: ['#7FAEDD', '#CFD2EE', '#FFE6D9'],
      light: '#FFFAF0',
      far: '#E3C6D6',
      near: '#9A85B5',
      ink: '#382B57',
      accents: ['#F7A8B0', '#FAD9A0', '#A9C4EB'],
    },
    {
      timeOfDay: 'day',
      sky: ['#E58F9B', '#F7C0AE', '#FDEBCB'],
      light: '#FFFBF0',
      far: '#C9D3AE',
      near: '#7C9F8A',
      ink: '#2E3D45',
      accents: ['#F2A48C', '#B7D1B0', '#F5D491'],
    },
    {
      timeOfDay: 'dusk',
      sky: ['#6A55A8', '#C98FBF', '#FFD3BA'],
      light: '#FFF5E0',
      far: '#DFA3BD',
      near: '#8F5F9E',
      ink: '#33204F',
      accents: ['#F4A3BE', '#C4B0F0', '#FFCFA3'],
    },
    {
      timeOfDay: 'night',
      sky: ['#1E1A52', '#554A9E', '#E0A0B8'],
      light: '#FFF0D1',
      far: '#9A78B8',
      near: '#53448C',
      ink: '#191440',
      accents: ['#F5A9B8', '#FFD9A0', '#A79DE8'],
    },
  ],
  epic: [
    {
      timeOfDay: 'day',
      sky: ['#15508C', '#5C9CC4', '#FBE3AE'],
      light: '#FFF8DE',
      far: '#9DB4C4',
      near: '#41648C',
      ink: '#0D1A33',
      accents: ['#F2B33D', '#E8644A', '#7FB8DE'],
    },
    {
      timeOfDay: 'dusk',
      sky: ['#3A1030', '#C23F2B', '#FFAA47'],
      light: '#FFE3A1',
      far: '#D9573B',
      near: '#80203A',
      ink: '#1A0712',
      accents: ['#FFAE3D', '#F05A3A', '#E8D0A0'],
    },
    {
      timeOfDay: 'dusk',
      sky: ['#12333F', '#3F7F78', '#F7C252'],
      light: '#FFF2C2',
      far: '#B0A05C',
      near: '#3D5F52',
      ink: '#0A1A1F',
      accents: ['#F5BD41', '#5FBFAE', '#EB7847'],
    },
    {
      timeOfDay: 'night',
      sky: ['#0B0F38', '#35287F', '#D16A7A'],
      light: '#FFDE9E',
      far: '#84509A',
      near: '#3A2870',
      ink: '#0B0826',
      accents: ['#FFC24D', '#E8708A', '#9488F0'],
    },
  ],
  chill: [
    {
      timeOfDay: 'day',
      sky: ['#3A8FA8', '#9ACFCB', '#F3EFD0'],
      light: '#FFFCEB',
      far: '#A5CBBB',
      near: '#4A8F8F',
      ink: '#123A47',
      accents: ['#7FCBBE', '#F2CE85', '#F09A80'],
    },
    {
      timeOfDay: 'day',
      sky: ['#6FA88F', '#BFDBB0', '#FAF0C8'],
      light: '#FFFDF0',
      far: '#B5CC9A',
      near: '#5C8F6B',
      ink: '#1C3833',
      accents: ['#A8CF8F', '#F0C572', '#E8A087'],
    },
    {
      timeOfDay: 'dusk',
      sky: ['#3F5A9E', '#C48FAE', '#FFCF9E'],
      light: '#FFF3D6',
      far: '#C49AAE',
      near: '#5F5F9A',
      ink: '#1C2147',
      accents: ['#FFB58A', '#93AEE8', '#F08FA3'],
    },
    {
      timeOfDay: 'night',
      sky: ['#0A1F3D', '#1A5473', '#66BDB5'],
      light: '#F0FADC',
      far: '#4A9AA3',
      near: '#1F5670',
      ink: '#071829',
      accents: ['#6FD6C4', '#F5D98A', '#7FA8E8'],
    },
  ],
};

export function getPaperColor({ light }: Palette): string {
  return mixColors(light, PAPER_COLOR, 0.7);
}

export function pickPalette(random: RandomSource, { mood, timeOfDay }: Scene): Palette {
  return pickItem(
    random,
    PALETTES[mood].filter((palette) => palette.timeOfDay === timeOfDay),
  );
}
