import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { ButtonProps } from '../../ui/Button.tsx';
import { usePermission } from '../../ui/use-permission.ts';

/** Why the camera shows no preview, and the action that resolves it. */
export interface CameraProblem {
  title: string;
  hint: string;
  action: ButtonProps | undefined;
}

/** `purpose` selects the reason that precedes the permission request. */
export function useCamera(purpose: 'scan' | 'photo') {
  const t = useTranslate();
  const { camera } = useAdapters();
  const permission = usePermission(camera.permission, t('guard.camera.allow'));
  const [hasFailed, setHasFailed] = useState(false);

  function buildProblem(textKey: typeof purpose | 'denied' | 'failed', action: ButtonProps | undefined): CameraProblem {
    return { title: t(`guard.camera.${textKey}`), hint: t(`guard.camera.${textKey}Hint`), action };
  }

  function getProblem(): CameraProblem | null {
    if (permission.status === 'undetermined') return buildProblem(purpose, permission.action);
    if (permission.status === 'denied') return buildProblem('denied', permission.action);
    if (hasFailed) return buildProblem('failed', { label: t('common.retry'), onPress: () => setHasFailed(false) });
    return null;
  }

  return {
    isUsable: permission.status === 'granted' && !hasFailed,
    problem: getProblem(),
    reportFailure: () => setHasFailed(true),
  };
}
