import { useAdapters } from '../adapters/adapters.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { useToast } from './ToastProvider.tsx';

/** The "(0)" in "+49 (0)30 …" is the national prefix, which is not dialled after a country code. */
function toTelUrl(phone: string): string {
  const dialledText = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${dialledText.replace(/[^+\d]/g, '')}`;
}

/** Returns a function that opens the dialler, or shows the number on a device that has none. */
export function usePhoneCall(): (phone: string) => Promise<void> {
  const t = useTranslate();
  const showToast = useToast();
  const { system } = useAdapters();
  return (phone) => system.openUrl(toTelUrl(phone)).catch(() => showToast(t('safety.callFailed', { phone }), 'danger'));
}
