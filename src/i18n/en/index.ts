import { common } from './common';
import { createRoom } from './createRoom';
import { errors } from './errors';
import { invite } from './invite';
import { joinRoom } from './joinRoom';
import { legal } from './legal';
import { myStories } from './myStories';
import { notifications } from './notifications';
import { paywall } from './paywall';
import { player } from './player';
import { profile } from './profile';
import { progress } from './progress';
import { radio } from './radio';
import { report } from './report';
import { reveal } from './reveal';
import { signIn } from './signIn';
import { turn } from './turn';
import { write } from './write';

export const en = {
  common,
  createRoom,
  errors,
  invite,
  joinRoom,
  legal,
  myStories,
  notifications,
  paywall,
  player,
  profile,
  progress,
  radio,
  report,
  reveal,
  signIn,
  turn,
  write,
} as const;
