import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { getSingleRow } from '../db/database.js';
import { ORIGINAL_STYLE } from '../generator/generator.js';
import { readMedia, saveMedia } from '../media/mediaStorage.js';
import { deriveRandomSeed, type Story } from '../reveals/story.js';
import { renderTrack } from '../tracks/renderTrack.js';
import { tracks } from '../tracks/tables.js';
import type { AssetKind, AssetRow } from './tables.js';

type AssetContent = Partial<Pick<AssetRow, 'images' | 'videoMediaId' | 'posterMediaId'>>;

export interface RenderedAsset {
  content?: AssetContent;
  track?: Awaited<ReturnType<typeof renderTrack>>;
}

type AssetRenderer = (context: AppContext, story: Story, asset: AssetRow) => Promise<RenderedAsset>;

export function getAssetMediaIds({ images = [], ...content }: AssetContent = {}): string[] {
  return [
    ...images.map(({ mediaId }) => mediaId),
    content.videoMediaId,
    content.posterMediaId,
  ].filter((mediaId) => typeof mediaId === 'string');
}

const renderRemix: AssetRenderer = async (context, story, { id, style }) => ({
  track: await renderTrack(context, story, style ?? ORIGINAL_STYLE, deriveRandomSeed(id)),
});

const renderIllustrations: AssetRenderer = async ({ generator, mediaStorage }, story, { id }) => {
  const illustrations = await generator.generateIllustrations({
    ...story,
    randomSeed: deriveRandomSeed(id),
  });
  const images = await Promise.all(
    illustrations.map(async ({ image, caption }) => ({
      mediaId: await saveMedia(mediaStorage, image, 'jpg'),
      caption,
    })),
  );
  return { content: { images } };
};

const renderVideo: AssetRenderer = async ({ database, generator, mediaStorage }, story, asset) => {
  const { audioMediaId, lyrics } = getSingleRow(
    await database
      .select()
      .from(tracks)
      .where(and(eq(tracks.roomId, asset.roomId), eq(tracks.style, ORIGINAL_STYLE))),
  );
  const { video, poster } = await generator.generateVideo({
    ...story,
    randomSeed: deriveRandomSeed(asset.id),
    coverSeed: story.randomSeed,
    song: { audio: await readMedia(mediaStorage, audioMediaId), lyrics },
  });
  return {
    content: {
      videoMediaId: await saveMedia(mediaStorage, video, 'mp4'),
      posterMediaId: await saveMedia(mediaStorage, poster, 'jpg'),
    },
  };
};

export const RENDERER_BY_ASSET_KIND: Record<AssetKind, AssetRenderer> = {
  remix: renderRemix,
  illustration: renderIllustrations,
  video: renderVideo,
};
