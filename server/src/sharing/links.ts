import type { Config } from '../config.js';

export function getInviteUrl(config: Config, code: string): string {
  return new URL(`/join/${code}`, config.PUBLIC_URL).href;
}

export function getStoryUrl(config: Config, roomId: string): string {
  return new URL(`/stories/${roomId}`, config.PUBLIC_URL).href;
}
