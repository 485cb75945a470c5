import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LinkingCall } from '../standIns/recordingLinking';
import { DEFAULT_SETTINGS, type PreviewSettings } from './previewSettings';

interface PreviewState {
  settings: PreviewSettings;
  /** Since the page loaded, oldest first. */
  linkingCalls: LinkingCall[];
  updateSettings(changes: Partial<PreviewSettings>): void;
  recordLinkingCall(call: LinkingCall): void;
}

export type PreviewStore = StoreApi<PreviewState>;

/** Changed settings are kept in localStorage, and override `initialSettings` after a reload. */
export function createPreviewStore(initialSettings: Partial<PreviewSettings> = {}): PreviewStore {
  return createStore<PreviewState>()(
    persist(
      (set, get) => ({
        settings: { ...DEFAULT_SETTINGS, ...initialSettings },
        linkingCalls: [],
        updateSettings: (changes) => set({ settings: { ...get().settings, ...changes } }),
        recordLinkingCall: (call) => set({ linkingCalls: [...get().linkingCalls, call] }),
      }),
      { name: 'preview-settings', version: 1, partialize: ({ settings }) => ({ settings }) },
    ),
  );
}
