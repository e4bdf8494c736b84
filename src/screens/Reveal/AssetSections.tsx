import type { ReactNode } from 'react';

import type { Reveal } from '@/api/reveals';
import { ComposingBlock, ListRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';

import { IllustrationGallery } from './IllustrationGallery';
import { RemixList } from './RemixList';
import { VideoClipList } from './VideoClipList';

/** What credits have bought for the story, newest first, below the user's own unfinished requests. */
export function AssetSections({ reveal }: { reveal: Reveal }): ReactNode {
  const { t } = useTranslation();
  const assets = [...reveal.assets].sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  const ownAssets = assets.filter((asset) => asset.isRequester);
  const readyAssets = assets.filter((asset) => asset.status === 'ready');
  // A newer request replaces the notice of a failed one.
  const failedAsset = ownAssets[0]?.status === 'failed' ? ownAssets[0] : undefined;

  return (
    <>
      {ownAssets
        .filter((asset) => asset.status === 'pending')
        .map(({ id, kind }) => (
          <ComposingBlock key={id} message={t(`reveal.pro.${kind}.composing`)} />
        ))}
      {failedAsset && (
        <RowGroup>
          <ListRow
            icon="arrow-undo-outline"
            title={t(`reveal.pro.${failedAsset.kind}.failed`)}
            subtitle={t('reveal.pro.refunded')}
          />
        </RowGroup>
      )}
      <RemixList tracks={reveal.tracks} />
      <IllustrationGallery images={readyAssets.flatMap((asset) => asset.images)} />
      <VideoClipList clips={readyAssets.filter((asset) => asset.kind === 'video')} />
    </>
  );
}
