import { PassSchema } from '@patrol/domain/schemas/passes';
import { ShiftActivitySchema } from '@patrol/domain/schemas/shift-activity';
import { ShiftDetailSchema } from '@patrol/domain/schemas/shifts';
import { RejectedOperationSchema } from '@patrol/domain/schemas/sync';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, useApiQuery } from '../../queries/use-queries.ts';
import { Column } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { RejectedOperationFields } from './RejectedOperationFields.tsx';
import { ShiftHeader } from './ShiftHeader.tsx';
import { ShiftMetrics } from './ShiftMetrics.tsx';
import { ShiftPasses } from './ShiftPasses.tsx';
import { ShiftTimeline } from './ShiftTimeline.tsx';

const INITIAL_REJECTED_ROW_COUNT = 3;

/** Fetches the parts of the detail in parallel, and presents them as one query. */
function useShiftRecords(shiftId: string) {
  const queries = [
    useApiQuery(`/shifts/${shiftId}`, ShiftDetailSchema),
    useApiQuery(`/shift-activity/${shiftId}`, ShiftActivitySchema),
    useAllItems('/passes', PassSchema, { shiftId }),
    useAllItems('/rejected-operations', RejectedOperationSchema, { shiftId }),
  ] as const;
  const [{ data: shift }, { data: activity }, { data: passes }, { data: rejectedOperations }] = queries;
  return {
    data: shift && activity && passes && rejectedOperations && { shift, activity, passes, rejectedOperations },
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

export function ShiftDetailView({ id }: { id: string }) {
  const t = useTranslate();
  return (
    <ScreenBody isFullWidth>
      <QueryView query={useShiftRecords(id)}>
        {({ shift, activity, passes, rejectedOperations }) => (
          <>
            <ShiftHeader shift={shift} />
            <ShiftMetrics shift={shift} />
            <ShiftPasses shift={shift} checkpoints={activity.checkpoints} passes={passes} />
            <ShiftTimeline shift={shift} activity={activity} passes={passes} />
            {rejectedOperations.length > 0 && (
              <Panel title={t('dashboard.rejected.title')} tone="warning" isFlush>
                <ExpandableRows
                  items={rejectedOperations}
                  initialCount={INITIAL_REJECTED_ROW_COUNT}
                  renderItem={(operation) => (
                    <RowFrame>
                      <Column fill>
                        <RejectedOperationFields
                          operation={operation}
                          timezone={shift.timezone}
                          checkpoints={activity.checkpoints}
                        />
                      </Column>
                    </RowFrame>
                  )}
                />
              </Panel>
            )}
          </>
        )}
      </QueryView>
    </ScreenBody>
  );
}
