import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackHandler, Dimensions } from 'react-native';

import { useConnectionStore } from '@/api/connectionStore';
import { useScreenReaderStore } from '@/components/screenReaderStore';
import { dismissToast } from '@/components/toastStore';

beforeEach(async () => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener');
  useConnectionStore.setState(useConnectionStore.getInitialState());
  dismissToast();
  useScreenReaderStore.setState({ isEnabled: false });
  // The presets default to 200% text.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await AsyncStorage.clear();
});
