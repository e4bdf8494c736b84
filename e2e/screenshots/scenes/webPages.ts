import { story } from '../samples';
import type { Scene } from '../scene';

const serverUrl = process.env.E2E_API_URL;

export const WEB_PAGE_SCENES: Record<string, Scene> = {
  'page-invite': { path: `${serverUrl}/join/K7M4QX` },
  'page-story': { path: `${serverUrl}/stories/${story.id}` },
  'page-story-end': {
    path: `${serverUrl}/stories/${story.id}`,
    anchorText: 'The narrator’s recap',
  },
  'page-not-found': { path: `${serverUrl}/stories/unknown` },
};
