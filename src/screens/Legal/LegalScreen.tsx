import { Screen, StackHeader } from '@/components';

export function LegalScreen() {
  return <Screen header={<StackHeader title="Legal" />} />;
}
