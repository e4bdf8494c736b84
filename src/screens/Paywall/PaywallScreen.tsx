import type { ReactNode } from 'react';

import { useCurrentUserQuery } from '@/api/users';
import type { RootScreenProps } from '@/navigation/routes';

import { ProMembership } from './ProMembership';
import { ProOffer } from './ProOffer';
import { useCheckout } from './useCheckout';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>): ReactNode {
  const { data: user } = useCurrentUserQuery();
  const checkout = useCheckout();
  // The offer stays in view while a successful checkout closes the screen.
  const isCheckingOut = checkout.isPurchasing || checkout.isRestoring || checkout.isComplete;

  if (user?.pro && !isCheckingOut) return <ProMembership />;
  return <ProOffer feature={route.params?.feature} checkout={checkout} />;
}
