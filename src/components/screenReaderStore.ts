import { create } from 'zustand';

/** While VoiceOver or TalkBack is on, no control or text may disappear or advance on a timer. */
export const useScreenReaderStore = create(() => ({ isEnabled: false }));
