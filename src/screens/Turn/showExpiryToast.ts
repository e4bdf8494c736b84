import { StackActions } from '@react-navigation/native';
import { t } from 'i18next';

import { showToast } from '@/components';
import { navigationRef } from '@/navigation/navigationRef';

/** The toast can outlive the Turn screen, so it cannot use that screen's navigation. */
function openRandomTurn(): void {
  const isTurnShown = navigationRef.getCurrentRoute()?.name === 'Turn';
  navigationRef.dispatch(StackActions[isTurnShown ? 'replace' : 'push']('Turn', {}));
}

export function showExpiryToast(): void {
  showToast({
    message: t('turn.expired.toast'),
    action: { label: t('turn.tryAnother'), onPress: openRandomTurn },
  });
}
