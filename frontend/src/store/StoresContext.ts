import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/lib/useRequiredContext';

import type { Stores } from './createStores';
import type { Preferences } from './preferences';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useStores().preferences.state, (preferences) => preferences[name]);
}

/** The local calendar date. It changes at midnight while the app is open. */
export function useToday(): string {
  return useStore(useStores().calendar, ({ today }) => today);
}
