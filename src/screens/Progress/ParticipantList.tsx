import { useState, type ReactNode } from 'react';

import { showErrorToast } from '@/api/errorMessage';
import {
  useParticipantsQuery,
  useRemoveParticipantMutation,
  type Participant,
} from '@/api/participants';
import type { Room } from '@/api/types';
import {
  Avatar,
  ConfirmSheet,
  IconButton,
  ListRow,
  RowGroup,
  SectionHeader,
  showToast,
} from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

export function ParticipantList({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: participants } = useParticipantsQuery(room.id);
  const removal = useRemoveParticipantMutation(room.id);
  // The selection outlives `isConfirming`, so that the sheet keeps its title while it closes.
  const [selectedParticipant, setSelectedParticipant] = useState<Participant>();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(participant: Participant): void {
    setSelectedParticipant(participant);
    setIsConfirming(true);
  }

  function removeParticipant({ id }: Participant): void {
    removal.mutate(id, {
      onError: showErrorToast,
      onSuccess() {
        setIsConfirming(false);
        showToast({ message: t('progress.participants.removed'), tone: 'success' });
      },
    });
  }

  function renderRow(participant: Participant): ReactNode {
    const { id, displayName: name, isCurrentUser, isCreator, hasWritten } = participant;
    const activity = hasWritten ? 'hasWritten' : 'hasNotWritten';
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} size={36} />}
        title={isCurrentUser ? t('progress.participants.you', { name }) : name}
        subtitle={t(`progress.participants.${isCreator ? 'creator' : activity}`)}
        trailing={
          room.isCreator &&
          !isCurrentUser && (
            <IconButton
              variant="plain"
              icon="person-remove-outline"
              iconSize={20}
              accessibilityLabel={t('progress.participants.remove', { name })}
              isDisabled={isOffline}
              onPress={() => confirmRemoval(participant)}
            />
          )
        }
      />
    );
  }

  if (!participants) return null;
  return (
    <>
      <SectionHeader title={t('progress.participants.title')} />
      <RowGroup>{participants.map(renderRow)}</RowGroup>
      {selectedParticipant && (
        <ConfirmSheet
          isDestructive
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('progress.participants.removeTitle', { name: selectedParticipant.displayName })}
          message={t('progress.participants.removeMessage')}
          confirmLabel={t('progress.participants.removeConfirm')}
          isLoading={removal.isPending}
          onConfirm={() => removeParticipant(selectedParticipant)}
        />
      )}
    </>
  );
}
