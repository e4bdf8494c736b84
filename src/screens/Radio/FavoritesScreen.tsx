import { Screen, StackHeader } from '@/components';

export function FavoritesScreen() {
  return <Screen header={<StackHeader title="Favorites" />} />;
}
