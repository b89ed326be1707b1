import { createContext, type ReactNode, useState } from 'react';

import { createTapGuard } from '@/lib/tapGuard';
import { useRequiredContext } from '@/lib/useRequiredContext';

const TapGuardContext = createContext<ReturnType<typeof createTapGuard> | null>(null);

export function TapGuardProvider({ children }: { children: ReactNode }) {
  const [tapGuard] = useState(createTapGuard);
  return <TapGuardContext value={tapGuard}>{children}</TapGuardContext>;
}

export function useTapGuard() {
  return useRequiredContext(TapGuardContext, 'TapGuardContext');
}
