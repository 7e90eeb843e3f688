import { describeEventCategory } from '@patrol/domain/locales/describe';
import type { Translate } from '@patrol/domain/locales/translate';
import type { EventContent } from '@patrol/domain/schemas/events';

/** Such as "Incident · Break-in" or "Visit · Jo Meier". */
export function describeEvent(
  t: Translate,
  { type, category, visitorName }: Pick<EventContent, 'type' | 'category'> & { visitorName?: string | null },
): string {
  const typeName = t(`common.eventType.${type}`);
  const subject = type === 'visit' ? visitorName : describeEventCategory(t, category);
  return subject && subject !== typeName ? `${typeName} · ${subject}` : typeName;
}
