import type { Mood } from '../../generator.js';

// prettier-ignore
export const SETTINGS = [
  'meadow', 'forest', 'mountains', 'desert', 'arctic', 'jungle', 'sea', 'underwater', 'city',
  'village', 'graveyard', 'interior', 'cave', 'space',
] as const;
export type Setting = (typeof SETTINGS)[number];

export type TimeOfDay = 'day' | 'dusk' | 'night';
export type Weather = 'clear' | 'rain' | 'storm' | 'snow' | 'fog' | 'wind';

/** An `emblem` has no natural footing (a key, a face), so it hovers. */
export type Placement = 'ground' | 'air' | 'water' | 'underwater' | 'emblem';
export type Scale = 'small' | 'medium' | 'large';

export interface Subject {
  /** The singular noun as the story uses it. */
  noun: string;
  iconName: string;
  isMedallion: boolean;
  placement: Placement;
  scale: Scale;
}

/** What a cover, an illustration or a shot of a clip depicts. */
export interface Scene {
  /** The main subject first; empty if the story names nothing drawable. */
  subjects: Subject[];
  setting: Setting;
  timeOfDay: TimeOfDay;
  weather: Weather;
  mood: Mood;
}

export function isHovering({ placement }: Subject): boolean {
  return placement !== 'ground' && placement !== 'water';
}
