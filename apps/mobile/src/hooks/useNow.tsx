import { MS_PER_MINUTE } from '@hereabouts/shared/calendar';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { onForeground } from '../utils/onForeground';
import { useRequiredContext } from '../utils/useRequiredContext';

const NowContext = createContext<Date | null>(null);

export function NowProvider({ children }: { children: ReactNode }): ReactNode {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(new Date()),
      MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE),
    );
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(() => onForeground(() => setNow(new Date())), []);

  return <NowContext value={now}>{children}</NowContext>;
}

/** Returns the time, updated at the start of each minute and on foreground. */
export function useNow(): Date {
  return useRequiredContext(NowContext, 'NowContext');
}
