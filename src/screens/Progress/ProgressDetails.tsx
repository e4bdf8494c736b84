import { useState, type ReactNode } from 'react';

import type { Room } from '@/api/types';
import { Button, ComposingBlock } from '@/components';
import { useTranslation } from '@/i18n';
import { InviteCodeCard } from '@/screens/Invite/InviteCodeCard';
import { RoomNotificationSwitches } from '@/screens/Notifications/RoomNotificationSwitches';
import { ReportSheet } from '@/screens/Report/ReportSheet';
import type { ReportTarget } from '@/screens/Report/reportTarget';

import { ParticipantList } from './ParticipantList';
import { ProgressSummary } from './ProgressSummary';
import { RedactedSentences } from './RedactedSentences';

export function ProgressDetails({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const isShared = room.isParticipant && room.kind !== 'solo';

  return (
    <>
      <ProgressSummary room={room} />
      {room.status === 'generating' ? (
        <ComposingBlock message={t('createRoom.composing')} />
      ) : (
        <RedactedSentences room={room} />
      )}
      {isShared && <RoomNotificationSwitches roomId={room.id} />}
      {room.code && <InviteCodeCard code={room.code} />}
      {isShared && room.visibility === 'invite' && <ParticipantList room={room} />}
      {room.kind === 'standard' && !room.isCreator && (
        <Button
          variant="ghost"
          size="small"
          icon="flag-outline"
          label={t('progress.report')}
          onPress={() => setReportTarget({ type: 'seed', roomId: room.id })}
        />
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
