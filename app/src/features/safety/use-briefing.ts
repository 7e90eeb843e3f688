import type { Site } from '@patrol/domain/schemas/sites';
import { useCacheSection, useOperations } from '../outbox/use-guard-client.ts';

export type Briefing = NonNullable<ReturnType<typeof useBriefing>>;

export function hasInstructions({ instructions, contacts }: Site): boolean {
  return instructions !== '' || contacts.length > 0;
}

/** What a guard has to read about a site, or null if there is nothing. */
export function useBriefing(siteId: string | undefined) {
  const site = useCacheSection('sites').find(({ id }) => id === siteId);
  const handovers = useCacheSection('handovers').filter((handover) => handover.siteId === siteId);
  const cachedConfirmations = useCacheSection('instructionConfirmations');
  const queuedConfirmations = useOperations('confirmInstructions').map(({ payload }) => payload);
  if (site === undefined || !(hasInstructions(site) || site.emergencyPhone || handovers.length > 0)) return null;
  const isConfirmed = [...cachedConfirmations, ...queuedConfirmations].some(
    (confirmation) => confirmation.siteId === siteId && confirmation.instructionsVersion === site.instructionsVersion,
  );
  return { site, handovers, needsConfirmation: hasInstructions(site) && !isConfirmed };
}
