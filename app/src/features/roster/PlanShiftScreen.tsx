import { getPatternDates, getWeekday, toPlannedTimes } from '@patrol/domain/rules/roster';
import { addCalendarDays } from '@patrol/domain/rules/site-time';
import { ShiftSeriesInputSchema, ShiftSeriesSchema, WallClockShiftSchema } from '@patrol/domain/schemas/roster';
import { type Route, RouteSchema } from '@patrol/domain/schemas/routes';
import { ShiftSchema } from '@patrol/domain/schemas/shifts';
import { type Site, SiteSchema } from '@patrol/domain/schemas/sites';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, useApi } from '../../queries/use-queries.ts';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { CheckboxInput } from '../../ui/inputs/CheckboxInput.tsx';
import { DateInput } from '../../ui/inputs/DateInput.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useScreenTitle } from '../../ui/Screen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { SiteInput } from '../records/SiteInput.tsx';
import { GuardInput } from './GuardInput.tsx';
import { NoSitesState } from './NoSitesState.tsx';
import { useClosePlanForm } from './roster-navigation.ts';
import { ShiftTimeFields } from './ShiftTimeFields.tsx';
import { usePlanForm } from './use-plan-form.ts';
import { useRosterFilters } from './use-roster-filters.ts';
import { WeekdayInput } from './WeekdayInput.tsx';

const PlanFormSchema = v.variant('isRepeated', [
  v.object({ ...WallClockShiftSchema.entries, isRepeated: v.literal(false) }),
  v.object({ ...ShiftSeriesInputSchema.entries, isRepeated: v.literal(true) }),
]);

const DEFAULT_SERIES_DAYS = 28;

function PlanShiftForm({ sites, routes }: { sites: Site[]; routes: Route[] }) {
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const closePlanForm = useClosePlanForm();
  const parameters = useRosterFilters();
  const defaultSiteId = sites.length === 1 ? sites[0]?.id : sites.find(({ id }) => id === parameters.siteId)?.id;
  const getSiteRoutes = (siteId?: string | null) => routes.filter((route) => route.siteId === siteId);
  const findTimezone = (siteId: string) => sites.find(({ id }) => id === siteId)?.timezone;

  /** Returns the number of new shifts. */
  async function createShifts(plan: v.InferOutput<typeof PlanFormSchema>): Promise<number> {
    if (plan.isRepeated) return (await api.post('/shift-series', ShiftSeriesSchema, plan)).shiftIds.length;
    await api.post('/shifts', ShiftSchema, { ...plan, ...toPlannedTimes(plan, findTimezone(plan.siteId) as string) });
    return 1;
  }

  const form = usePlanForm({
    schema: PlanFormSchema,
    defaultValues: {
      siteId: defaultSiteId,
      routeId: getSiteRoutes(defaultSiteId)[0]?.id ?? null,
      guardId: parameters.guardId ?? null,
      date: parameters.date,
      startTime: '',
      endTime: '',
      isRepeated: false,
    },
    async onSubmit(plan) {
      showToast(t('roster.shiftsPlanned', { count: await createShifts(plan) }));
      closePlanForm(plan.date);
    },
  });
  const { values, bindField, setFieldValue } = form;
  const series = v.safeParse(ShiftSeriesInputSchema, values.isRepeated && values);
  const shiftCount = series.success ? getPatternDates(series.output).length : 0;

  function selectSite(siteId: string | null) {
    setFieldValue('siteId', siteId);
    setFieldValue('routeId', getSiteRoutes(siteId)[0]?.id ?? null);
  }

  function setRepeated(isRepeated: boolean) {
    setFieldValue('weekdays', [getWeekday(values.date)]);
    setFieldValue('untilDate', addCalendarDays(values.date, DEFAULT_SERIES_DAYS - 1));
    setFieldValue('isRepeated', isRepeated);
  }

  return (
    <FormBody
      form={form}
      submitLabel={shiftCount > 1 ? t('roster.planShifts', { count: shiftCount }) : t('roster.planShift')}
    >
      <Panel title={t('roster.where')}>
        <SiteInput {...bindField('siteId')} onChange={selectSite} />
        <SelectInput
          label={t('common.route')}
          nullLabel={t('roster.noRoute')}
          options={getSiteRoutes(values.siteId).map(({ id, name }) => ({ value: id, label: name }))}
          isDisabled={!values.siteId}
          {...bindField('routeId')}
        />
        <GuardInput {...bindField('guardId')} />
      </Panel>
      <Panel title={t('roster.when')}>
        <ShiftTimeFields timezone={findTimezone(values.siteId)} bindField={bindField} />
        <CheckboxInput label={t('roster.repeatWeekly')} value={values.isRepeated} onChange={setRepeated} />
        {values.isRepeated && (
          <>
            <WeekdayInput label={t('roster.weekdays')} {...bindField('weekdays')} value={values.weekdays} />
            <DateInput label={t('roster.untilDate')} {...bindField('untilDate')} />
          </>
        )}
      </Panel>
    </FormBody>
  );
}

export function PlanShiftScreen() {
  const t = useTranslate();
  const siteQuery = useAllItems('/sites', SiteSchema);
  const routeQuery = useAllItems('/routes', RouteSchema);
  useScreenTitle(t('roster.planShift'));
  if (siteQuery.data?.length === 0) return <NoSitesState />;
  return (
    <QueryView query={siteQuery}>
      {(sites) => (
        <QueryView query={routeQuery}>{(routes) => <PlanShiftForm sites={sites} routes={routes} />}</QueryView>
      )}
    </QueryView>
  );
}
