import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';

import { useCreditCatalogQuery, useSpendCreditsMutation, type AssetKind } from '@/api/assets';
import { showErrorToast } from '@/api/errorMessage';
import type { User } from '@/api/types';
import { BottomSheet, Button, ErrorState, Skeleton, SkeletonGroup, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { ProArtwork } from '@/screens/Paywall/ProArtwork';
import { radii } from '@/theme';

import { StylePicker } from './StylePicker';

interface SpendSheetProps {
  isOpen: boolean;
  onClose: () => void;
  kind: AssetKind;
  roomId: string;
  user: User;
}

/** Confirms the cost of a Pro action. For a remix it is also the style picker. */
export function SpendSheet({ isOpen, onClose, kind, roomId, user }: SpendSheetProps): ReactNode {
  const { t } = useTranslation();
  const catalogQuery = useCreditCatalogQuery();
  const spendCredits = useSpendCreditsMutation();
  const [selectedStyle, setSelectedStyle] = useState<string>();
  const catalog = catalogQuery.data;
  const sheetProps = {
    isOpen,
    onClose,
    title: t(`reveal.pro.${kind}.title`),
    subtitle: t(`reveal.pro.${kind}.description`),
  };

  if (!catalog) {
    return (
      <BottomSheet {...sheetProps}>
        {catalogQuery.isError ? (
          <ErrorState onRetry={() => void catalogQuery.refetch()} />
        ) : (
          <SkeletonGroup>
            <Skeleton height={50} radius={radii.button} />
          </SkeletonGroup>
        )}
      </BottomSheet>
    );
  }

  const cost = catalog.costs[kind];
  const hasEnoughCredits = user.credits >= cost;
  const credits = t('common.credits', { count: user.credits });
  const style = kind === 'remix' ? (selectedStyle ?? catalog.remixStyles[0]?.id) : undefined;
  const footer = (
    <>
      <Text variant="caption" align="center" color={hasEnoughCredits ? 'textSecondary' : 'error'}>
        {hasEnoughCredits
          ? t('reveal.pro.balance', { credits })
          : t('reveal.pro.insufficient', { credits, date: format(user.creditsResetAt, 'MMMM d') })}
      </Text>
      <Button
        label={t(`reveal.pro.${kind}.confirm`, { cost: t('common.credits', { count: cost }) })}
        isDisabled={!hasEnoughCredits}
        isLoading={spendCredits.isPending}
        onPress={() =>
          spendCredits.mutate(
            { roomId, kind, style },
            { onSuccess: onClose, onError: showErrorToast },
          )
        }
      />
    </>
  );

  return (
    <BottomSheet {...sheetProps} footer={footer}>
      {kind === 'remix' ? (
        <StylePicker
          remixStyles={catalog.remixStyles}
          selectedId={style}
          onSelect={setSelectedStyle}
        />
      ) : (
        <ProArtwork height={120} />
      )}
    </BottomSheet>
  );
}
