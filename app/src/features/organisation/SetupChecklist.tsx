import { SETUP_STEPS, SetupStatusSchema, type SetupStep } from '@patrol/domain/schemas/organisation';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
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

/** Lists only the open steps, so that a last one does not push live shifts off the Dashboard. */
export function SetupChecklist() {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  const { data: status } = useApiQuery(isAdmin ? '/organisation/setup' : null, SetupStatusSchema);
  const openSteps = status ? SETUP_STEPS.filter((step) => !status[step]) : [];
  if (openSteps.length === 0) return null;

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
          onPress={() => router.push(STEP_PATHS[step])}
        />
      ))}
      {openSteps.includes('shift') && (
        <ListRow icon="table-arrow-up" title={t('settings.setup.import')} onPress={() => router.push('/import')} />
      )}
    </Panel>
  );
}
