import type { Scan, ScanResult } from '@patrol/domain/rules/scan';
import type { Instant } from '@patrol/domain/rules/time';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import type { HapticPattern } from '../../adapters/haptics.ts';
import { createSerialQueue } from '../../store/serial-queue.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { recordScan } from './patrol-actions.ts';

export type ScanOutcome = (ScanResult | { type: 'saveFailed' } | { type: 'readFailed' }) & { scannedAt: Instant };

const HAPTIC_PATTERNS: Record<ScanOutcome['type'], HapticPattern> = {
  accepted: 'success',
  duplicate: 'warning',
  unknownTag: 'error',
  saveFailed: 'error',
  readFailed: 'error',
};

/** An old confirmation must not be on screen when the guard reaches the next checkpoint. */
const OUTCOME_DURATION_MS = 8000;

export function useScanRecorder(shift: Shift) {
  const { clock, haptics } = useAdapters();
  const client = useGuardClient();
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);
  // The repeat rule has to see the previous scan, also while that one is still being written.
  const [enqueueScan] = useState(createSerialQueue);

  useEffect(() => {
    if (outcome !== null && outcome.type !== 'saveFailed') {
      return clock.startTimer(() => setOutcome(null), OUTCOME_DURATION_MS);
    }
  }, [clock, outcome]);

  function showOutcome(nextOutcome: ScanOutcome): void {
    haptics.playPattern(HAPTIC_PATTERNS[nextOutcome.type]);
    setOutcome(nextOutcome);
  }

  return {
    outcome,
    clearOutcome: () => setOutcome(null),
    reportReadFailure: () => showOutcome({ type: 'readFailed', scannedAt: clock.getNow() }),
    async submitScan(scan: Scan): Promise<ScanOutcome['type']> {
      const scannedAt = clock.getNow();
      const result = await enqueueScan(() => recordScan(client, shift, scan, scannedAt)).catch(() => ({
        type: 'saveFailed' as const,
      }));
      showOutcome({ ...result, scannedAt });
      return result.type;
    },
  };
}
