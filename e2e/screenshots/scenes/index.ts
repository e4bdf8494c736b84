import type { Scene } from '../scene';
import { PAYWALL_SCENES } from './paywall';
import { PROFILE_SCENES } from './profile';
import { RADIO_SCENES } from './radio';
import { REVEAL_SCENES } from './reveal';
import { ROOM_SCENES } from './rooms';
import { WEB_PAGE_SCENES } from './webPages';
import { WRITE_SCENES } from './write';

export const SCENES: Record<string, Scene> = {
  ...WRITE_SCENES,
  ...ROOM_SCENES,
  ...REVEAL_SCENES,
  ...RADIO_SCENES,
  ...PROFILE_SCENES,
  ...PAYWALL_SCENES,
  ...WEB_PAGE_SCENES,
};
