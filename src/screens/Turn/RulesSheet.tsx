import type { ReactNode } from 'react';

import { showErrorToast } from '@/api/errorMessage';
import { useUpdateCurrentUserMutation } from '@/api/users';
import { BottomSheet, Button } from '@/components';
import { useTranslation } from '@/i18n';
import { CommunityRuleList } from '@/screens/Legal/CommunityRuleList';

export interface RulesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called once the server has stored the acceptance. */
  onAccepted: () => void;
}

export function RulesSheet({ isOpen, onClose, onAccepted }: RulesSheetProps): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateCurrentUserMutation();

  function acceptRules(): void {
    update.mutate({ hasAcceptedRules: true }, { onSuccess: onAccepted, onError: showErrorToast });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('turn.rules.title')}
      subtitle={t('turn.rules.subtitle')}
      footer={
        <Button label={t('turn.rules.accept')} isLoading={update.isPending} onPress={acceptRules} />
      }
    >
      <CommunityRuleList />
    </BottomSheet>
  );
}
