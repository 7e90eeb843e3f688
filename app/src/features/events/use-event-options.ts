import { describeEventCategory } from '@patrol/domain/locales/describe';
import { type EventType, REPORTED_EVENT_TYPES, SEVERITIES } from '@patrol/domain/schemas/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useProfile } from '../auth/use-session.ts';
import { SEVERITY_APPEARANCES } from './appearances.ts';

/** The label and the options of each input that classifies an event. */
export function useEventOptions() {
  const t = useTranslate();
  const { eventCategories } = useProfile().organisation;
  return {
    type: {
      label: t('events.type'),
      options: REPORTED_EVENT_TYPES.map((value: EventType) => ({ value, label: t(`common.eventType.${value}`) })),
    },
    category: {
      label: t('events.category'),
      options: eventCategories.map((value) => ({ value, label: describeEventCategory(t, value) })),
    },
    severity: {
      label: t('events.severity'),
      options: SEVERITIES.map((value) => ({
        value,
        label: t(`common.severity.${value}`),
        // A selected chip in the muted tone would look disabled.
        tone: value === 1 ? undefined : SEVERITY_APPEARANCES[value].tone,
      })),
    },
  };
}
