import { vi } from 'vitest';

// The little of a browser that the stand-in calendar and notifications need.
const items = new Map();
vi.stubGlobal('localStorage', { getItem: items.get.bind(items), setItem: items.set.bind(items) });
vi.stubGlobal('addEventListener', () => {});
vi.stubGlobal('document', new EventTarget());

// A test imports ./app before the store, so that the store gets this.
vi.mock('react-native', () => ({
  AppState: {
    currentState: 'active',
    addEventListener(_: string, listener: (state: string) => void) {
      const onChange = () => listener('active');
      document.addEventListener('visibilitychange', onChange);
      return { remove: () => document.removeEventListener('visibilitychange', onChange) };
    },
  },
}));
