import { AlertSchema } from '@patrol/domain/schemas/alerts';
import { FieldEventSchema } from '@patrol/domain/schemas/events';
import { PassSchema } from '@patrol/domain/schemas/passes';
import { type ShiftActivity, ShiftActivitySchema } from '@patrol/domain/schemas/shift-activity';
import { ShiftDetailSchema } from '@patrol/domain/schemas/shifts';
import { type RejectedOperation, RejectedOperationSchema } from '@patrol/domain/schemas/sync';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, useApiQuery } from '../../queries/use-queries.ts';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { Column } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { HandlingPanels } from '../dashboard/HandlingPanels.tsx';
import { RejectedOperationFields } from './RejectedOperationFields.tsx';
import { ShiftHeader } from './ShiftHeader.tsx';
import { ShiftMetrics } from './ShiftMetrics.tsx';
import { ShiftPasses } from './ShiftPasses.tsx';
import { ShiftTimeline } from './ShiftTimeline.tsx';

const INITIAL_REJECTED_ROW_COUNT = 3;

interface RejectedOperationsPanelProps {
  operations: RejectedOperation[];
  timezone: string;
  checkpoints: ShiftActivity['checkpoints'];
}

function RejectedOperationsPanel({ operations, timezone, checkpoints }: RejectedOperationsPanelProps) {
  const t = useTranslate();
  if (operations.length === 0) return null;
  return (
    <Panel title={t('shifts.rejected.title')} tone="warning" isFlush>
      <ExpandableRows
        items={operations}
        initialCount={INITIAL_REJECTED_ROW_COUNT}
        renderItem={(operation) => (
          <RowFrame>
            <Column fill>
              <RejectedOperationFields operation={operation} timezone={timezone} checkpoints={checkpoints} />
            </Column>
          </RowFrame>
        )}
      />
    </Panel>
  );
}

/** Fetches the parts of the detail in parallel, and presents them as one query. */
function useShiftRecords(shiftId: string) {
  const queries = [
    useApiQuery(`/shifts/${shiftId}`, ShiftDetailSchema),
    useApiQuery(`/shift-activity/${shiftId}`, ShiftActivitySchema),
    useAllItems('/passes', PassSchema, { shiftId }),
    useAllItems('/rejected-operations', RejectedOperationSchema, { shiftId }),
    useAllItems('/alerts', AlertSchema, { shiftId, status: 'unresolved' }),
    useAllItems('/events', FieldEventSchema, { shiftId, status: 'unclosed', isUrgent: true }),
  ] as const;
  const [
    { data: shift },
    { data: activity },
    { data: passes },
    { data: rejectedOperations },
    { data: alerts },
    { data: urgentEvents },
  ] = queries;
  const isLoaded = shift && activity && passes && rejectedOperations && alerts && urgentEvents;
  return {
    data: isLoaded ? { shift, activity, passes, rejectedOperations, alerts, urgentEvents } : undefined,
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

export function ShiftDetailView({ id }: { id: string }) {
  return (
    <ScreenBody isFullWidth>
      <QueryView query={useShiftRecords(id)}>
        {({ shift, activity, passes, rejectedOperations, alerts, urgentEvents }) => (
          <>
            <ShiftHeader shift={shift}>
              <HandlingPanels alerts={alerts} events={urgentEvents} />
            </ShiftHeader>
            <ShiftMetrics shift={shift} />
            <ShiftPasses shift={shift} checkpoints={activity.checkpoints} passes={passes} />
            <ShiftTimeline shift={shift} activity={activity} passes={passes} />
            <RejectedOperationsPanel
              operations={rejectedOperations}
              timezone={shift.timezone}
              checkpoints={activity.checkpoints}
            />
          </>
        )}
      </QueryView>
    </ScreenBody>
  );
}
