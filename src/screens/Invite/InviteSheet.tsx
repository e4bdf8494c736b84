import { type ReactNode } from 'react';
import { View } from 'react-native';

import { showErrorToast } from '@/api/errorMessage';
import type { Room } from '@/api/types';
import { BottomSheet, Button, Text } from '@/components';
import { useDismissalAction } from '@/hooks/useDismissalAction';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook, radii, spacing } from '@/theme';

import { copyText } from './copyText';

interface InviteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  code: string;
  inviteUrl: string;
  visibility: Room['visibility'];
}

export function InviteSheet({
  isOpen,
  onClose,
  code,
  inviteUrl,
  visibility,
}: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useServices();
  const { runAfterDismissal, handleDismissed } = useDismissalAction(onClose);
  const characters = [...code];

  function shareInvite(): void {
    sharing.shareText(t('invite.message', { code, url: inviteUrl })).catch(showErrorToast);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t('invite.title')}
      subtitle={t(`invite.${visibility}Subtitle`)}
      footer={
        <Button
          icon="share-outline"
          label={t('invite.share')}
          onPress={() => runAfterDismissal(shareInvite)}
        />
      }
    >
      <View
        accessible
        testID="invite-code"
        accessibilityLabel={t('invite.codeLabel', { spelledCode: characters.join(' ') })}
        style={styles.row}
      >
        {characters.map((character, index) => (
          <View key={index} style={styles.cell}>
            <Text variant="title" color="accent" maxFontSizeMultiplier={1.1}>
              {character}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center" selectable>
        {inviteUrl}
      </Text>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('invite.copyCode')}
          onPress={() => copyText(code, t('invite.codeCopied'))}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="link-outline"
          label={t('invite.copyLink')}
          onPress={() => copyText(inviteUrl, t('invite.linkCopied'))}
          style={styles.action}
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  action: { flex: 1 },
}));
