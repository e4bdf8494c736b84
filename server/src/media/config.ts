import { z } from 'zod';

export const mediaConfigShape = {
  MEDIA_DIRECTORY: z.string(),
};
