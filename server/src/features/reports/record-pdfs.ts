import { describeEventTitle } from '@patrol/domain/report-views/incidents';
import { toLocalDateTime } from '@patrol/domain/rules/site-time';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import type { Download } from '../../download.ts';
import { createLocaliser } from '../../localiser.ts';
import { loadPhotos } from '../../pdf/load-photos.ts';
import { renderPdf } from '../../pdf/render.ts';
import { matchEnabledEventTypes, selectAccessibleEvents } from '../events/queries.ts';
import { getEventDetail } from '../events/timeline.ts';
import { getOrganisation } from '../organisation/queries.ts';
import { selectAccessiblePasses } from '../passes/queries.ts';
import { getNamesById } from '../records/names.ts';
import { getShiftDetail } from '../shifts/queries.ts';

export async function renderShiftPdf(context: ServerContext, caller: Caller, id: string): Promise<Download> {
  const { database } = context;
  const generatedAt = context.getNow();
  const shift = await getShiftDetail(database, caller, id, generatedAt);
  const events = await selectAccessibleEvents(database, caller)
    .where('events.shiftId', '=', id)
    .where(matchEnabledEventTypes(caller))
    .orderBy('events.createdAt')
    .execute();
  const content = await renderPdf('shift', caller.language, {
    organisationName: (await getOrganisation(database, caller.orgId)).name,
    generatedAt,
    shift,
    checkpointNames: await getNamesById(database, caller, 'checkpoints', shift.routePlan?.checkpointIds ?? []),
    passes: await selectAccessiblePasses(database, caller)
      .where('passes.shiftId', '=', id)
      .orderBy('passes.scannedAt')
      .execute(),
    events,
    photos: await loadPhotos(context.mediaStorage, events, 'small'),
  });
  const { t } = createLocaliser(caller.language);
  const { date } = toLocalDateTime(shift.plannedStart, shift.timezone);
  return { name: `${t('reports.pdf.shiftReport')} ${shift.siteName} ${date}`, format: 'pdf', content };
}

export async function renderEventPdf(context: ServerContext, caller: Caller, id: string): Promise<Download> {
  const { database } = context;
  const event = await getEventDetail(database, caller, id);
  const content = await renderPdf('event', caller.language, {
    organisationName: (await getOrganisation(database, caller.orgId)).name,
    generatedAt: context.getNow(),
    event,
    photos: await loadPhotos(context.mediaStorage, [event], 'large'),
  });
  return {
    name: `${describeEventTitle(createLocaliser(caller.language), event)} ${event.siteName}`,
    format: 'pdf',
    content,
  };
}
