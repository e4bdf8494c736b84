import { Screen, TabHeader } from '@/components';

export function RadioScreen() {
  return <Screen header={<TabHeader title="Radio" />} />;
}
