import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'balladry.draft.v1.';

/** Resolves to an empty string if `roomId` has no draft. */
export async function readDraft(roomId: string): Promise<string> {
  return (await AsyncStorage.getItem(KEY_PREFIX + roomId)) ?? '';
}

/** An empty `text` deletes the draft. */
export function writeDraft(roomId: string, text: string): Promise<void> {
  const key = KEY_PREFIX + roomId;
  return text === '' ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);
}

export async function deleteAllDrafts(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
