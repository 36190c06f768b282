import type { LanguageLayout, LayoutDirection } from '@/services/layoutDirection/layoutDirection';

export interface FakeLayoutDirection extends LayoutDirection {
  getLayout(): LanguageLayout;
  subscribe(listener: () => void): () => void;
}

export function createFakeLayoutDirection(): FakeLayoutDirection {
  const listeners = new Set<() => void>();
  let currentLayout: LanguageLayout = { languageCode: 'en', direction: 'ltr' };
  return {
    getLayout: () => currentLayout,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async applyLayout(layout) {
      currentLayout = layout;
      listeners.forEach((listener) => listener());
    },
  };
}
