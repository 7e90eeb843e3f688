import { createContext, type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { outboxTable } from '../../sync/outbox.ts';
import { useRequiredContext } from '../../use-required-context.ts';
import { useCacheSection, useLocalRows } from '../outbox/use-guard-client.ts';
import { getSosStatus, isSosOpen, type SosStatus } from './sos-status.ts';
import { useSosSender } from './use-sos-sender.ts';

interface Sos {
  status: SosStatus;
  /** Resolves once `status` describes this SOS. It never rejects. */
  triggerSos(): Promise<void>;
}

/** The outbox backs off to two minutes, which is too long to wait with an SOS. */
const SYNC_INTERVAL_MS = 8000;

const SosContext = createContext<Sos | null>(null);

export function useSos(): Sos {
  return useRequiredContext(SosContext, 'SosContext');
}

/** Follows the guard's SOS until control has acknowledged it, whichever screen is open. */
export function SosProvider({ children }: PropsWithChildren) {
  const { clock } = useAdapters();
  const { unstoredEntry, wasTriggeredWithoutShift, triggerSos, syncSos } = useSosSender();
  const entries = useLocalRows(outboxTable).concat(unstoredEntry ?? []);
  const latestStatus = getSosStatus(useCacheSection('sosSignals'), entries);
  const hasShift = useCacheSection('shifts').length > 0;
  // An open SOS outlives its shift, but its status must not stand for a later SOS that could not be sent.
  const isLatestSosOpen = isSosOpen(latestStatus) && !wasTriggeredWithoutShift;
  const status: SosStatus = hasShift || isLatestSosOpen ? latestStatus : { state: 'noShift' };
  const isWaiting = latestStatus.state === 'notSent' || latestStatus.state === 'received';

  const handleTimer = useEffectEvent(syncSos);
  useEffect(() => {
    if (!isWaiting) return;
    let cancelTimer = clock.startTimer(syncAndRepeat, SYNC_INTERVAL_MS);
    function syncAndRepeat(): void {
      handleTimer();
      cancelTimer = clock.startTimer(syncAndRepeat, SYNC_INTERVAL_MS);
    }
    return () => cancelTimer();
  }, [clock, isWaiting]);

  return <SosContext value={{ status, triggerSos }}>{children}</SosContext>;
}
