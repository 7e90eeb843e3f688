import { SETUP_STEPS, SetupStatusSchema, type SetupStep } from '@patrol/domain/schemas/organisation';
import { SiteSchema } from '@patrol/domain/schemas/sites';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, useApiQuery } from '../../queries/use-queries.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { useProfile } from '../auth/use-session.ts';

const STEP_PATHS: Record<SetupStep, string> = {
  site: '/sites/new',
  checkpoints: '/checkpoints/new',
  route: '/routes/new',
  guard: '/users/new',
  shift: '/roster/new',
  retention: '/privacy',
};

/** The forms of these steps start with the site chosen, if there is only one. */
const SITE_STEPS: SetupStep[] = ['checkpoints', 'route'];

/** Lists only the open steps, so that a last one does not push live shifts off the Dashboard. */
export function SetupChecklist() {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  const { data: status } = useApiQuery(isAdmin ? '/organisation/setup' : null, SetupStatusSchema);
  const openSteps = status ? SETUP_STEPS.filter((step) => !status[step]) : [];
  const needsSite = openSteps.some((step) => SITE_STEPS.includes(step));
  const { data: sites, isLoading } = useAllItems(needsSite ? '/sites' : null, SiteSchema);
  if (openSteps.length === 0 || isLoading) return null;

  function openStep(step: SetupStep) {
    const siteId = SITE_STEPS.includes(step) && sites?.length === 1 ? sites[0]?.id : undefined;
    router.push({ pathname: STEP_PATHS[step], params: { siteId } });
  }

  const stepCount = SETUP_STEPS.length;
  const doneCount = stepCount - openSteps.length;
  const progress = t('settings.setup.progress', { done: doneCount, total: stepCount });
  return (
    <Panel title={t('settings.setup.title')} action={<Text variant="caption">{progress}</Text>} isFlush>
      <ProgressBar percent={Math.floor((100 * doneCount) / stepCount)} label={progress} tone="success" />
      {openSteps.map((step, index) => (
        <ListRow
          key={step}
          icon={index === 0 ? 'arrow-right-circle' : 'circle-outline'}
          tone={index === 0 ? 'info' : 'muted'}
          title={t(`settings.setup.step.${step}`)}
          subtitle={t(`settings.setup.hint.${step}`)}
          onPress={() => openStep(step)}
        />
      ))}
      {openSteps.includes('shift') && (
        <ListRow icon="table-arrow-up" title={t('settings.setup.import')} onPress={() => router.push('/import')} />
      )}
    </Panel>
  );
}
