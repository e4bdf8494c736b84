import type { ReactNode } from 'react';

import { useHeadlinesQuery } from '@/api/seeds';
import { BottomSheet, Card, ErrorState, Skeleton, SkeletonGroup, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { radii } from '@/theme';

const SKELETON_ROW_COUNT = 5;

interface HeadlinesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (headline: string) => void;
}

export function HeadlinesSheet({ isOpen, onClose, onSelect }: HeadlinesSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useHeadlinesQuery();

  function renderHeadlines(): ReactNode {
    if (query.data) {
      return query.data.map((headline) => (
        <Card key={headline} accessibilityLabel={headline} onPress={() => onSelect(headline)}>
          <Text variant="storySmall">{headline}</Text>
        </Card>
      ));
    }
    if (query.isError || query.isPaused) return <ErrorState onRetry={() => void query.refetch()} />;
    return (
      <SkeletonGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={72} radius={radii.card} />
        ))}
      </SkeletonGroup>
    );
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('createRoom.news.headlines')}
      subtitle={t('createRoom.news.headlinesSubtitle')}
    >
      {renderHeadlines()}
    </BottomSheet>
  );
}
