import { describeEventTitle } from '@patrol/domain/report-views/events';
import { toLocalDateTime } from '@patrol/domain/rules/site-time';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import type { Download } from '../../download.ts';
import { createLocaliser } from '../../localiser.ts';
import { loadPhotos } from '../../pdf/load-photos.ts';
import { renderPdf } from '../../pdf/render.ts';
import { getAccessibleEvent, selectAccessibleEvents } from '../events/queries.ts';
import { listTimelineEntries } from '../events/timeline.ts';
import { selectAccessiblePasses } from '../passes/queries.ts';
import { addSummary, getAccessibleShift } from '../shifts/queries.ts';
import { getCheckpointNames } from './queries.ts';
import { getOrganisationName } from './service.ts';

export async function printShift(context: ServerContext, caller: Caller, id: string): Promise<Download> {
  const { database } = context;
  const generatedAt = context.getNow();
  const shift = addSummary(await getAccessibleShift(database, caller, id), generatedAt);
  const events = await selectAccessibleEvents(database, caller)
    .where('events.shiftId', '=', id)
    .$if(!caller.modules.includes('visitors'), (query) => query.where('events.type', '!=', 'visit'))
    .orderBy('events.createdAt')
    .execute();
  const content = await renderPdf('shift', caller.language, {
    organisationName: await getOrganisationName(database, caller),
    generatedAt,
    shift,
    checkpointNames: await getCheckpointNames(database, caller, shift.routePlan?.checkpointIds ?? []),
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

export async function printEvent(context: ServerContext, caller: Caller, id: string): Promise<Download> {
  const { database } = context;
  const event = await getAccessibleEvent(database, caller, id);
  const content = await renderPdf('event', caller.language, {
    organisationName: await getOrganisationName(database, caller),
    generatedAt: context.getNow(),
    event: { ...event, timeline: await listTimelineEntries(database, event) },
    photos: await loadPhotos(context.mediaStorage, [event], 'large'),
  });
  return {
    name: `${describeEventTitle(createLocaliser(caller.language), event)} ${event.siteName}`,
    format: 'pdf',
    content,
  };
}
