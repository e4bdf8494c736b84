import { Screen, StackHeader } from '@/components';

export function CreateRoomScreen() {
  return <Screen header={<StackHeader title="CreateRoom" />} />;
}
