import { isErrorCode } from '../schemas/errors.ts';
import { DEFAULT_EVENT_CATEGORIES } from '../schemas/organisation.ts';
import type { Pass, PassFlag } from '../schemas/passes.ts';
import type { Translate } from './translate.ts';

type FlaggedPass = Pick<Pass, 'checkpointName' | 'distanceM' | 'toleranceM' | 'reason'>;

export function describePassFlag(t: Translate, flag: PassFlag, pass: FlaggedPass): string {
  return t(`patrol.passFlagExplanation.${flag}`, {
    checkpoint: pass.checkpointName,
    // A whole number would show 50.04 m as "50 m (allowed: 50 m)".
    distance: Math.max(Math.round(pass.distanceM ?? 0), pass.toleranceM + 0.1),
    tolerance: pass.toleranceM,
    reason: pass.reason ?? '',
  });
}

export function describeDuration(t: Translate, durationMinutes: number): string {
  const totalMinutes = Math.round(durationMinutes);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t('common.duration.minutes', { minutes });
  return minutes === 0 ? t('common.duration.hours', { hours }) : t('common.duration.hoursMinutes', { hours, minutes });
}

export function describeAge(t: Translate, ageMinutes: number): string {
  if (ageMinutes < 1) return t('common.age.now');
  if (ageMinutes < 60) return t('common.age.minutes', { count: Math.floor(ageMinutes) });
  if (ageMinutes < 24 * 60) return t('common.age.hours', { count: Math.floor(ageMinutes / 60) });
  return t('common.age.days', { count: Math.floor(ageMinutes / (24 * 60)) });
}

export function describeEventCategory(t: Translate, category: string): string {
  const defaultCategory = DEFAULT_EVENT_CATEGORIES.find((candidate) => candidate === category);
  return defaultCategory === undefined ? category : t(`common.eventCategory.${defaultCategory}`);
}

/** A newer server may send a code that this catalogue does not have. */
export function describeErrorCode(t: Translate, code: string): string {
  return t(`errors.${isErrorCode(code) ? code : 'internal_error'}`);
}
