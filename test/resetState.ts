import AsyncStorage from '@react-native-async-storage/async-storage';

import { useConnectionStore } from '@/api/connectionStore';
import { dismissToast } from '@/components/toastStore';

beforeEach(async () => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  dismissToast();
  await AsyncStorage.clear();
});
