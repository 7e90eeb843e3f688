import type { TranslationKey } from '@patrol/domain/locales/translate';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { findPortalItem } from './items.ts';

const PUBLIC_TITLE_KEYS: Record<string, TranslationKey> = {
  '/sign-in': 'auth.signIn',
  '/reset-password': 'auth.resetTitle',
  '/set-password': 'auth.setPassword',
  '/verify': 'shares.verify.title',
};

/** Names the current page in the browser's tab and history. */
export function PageTitle() {
  const t = useTranslate();
  const { system } = useAdapters();
  const pathname = usePathname();
  const titleKey = findPortalItem(pathname)?.labelKey ?? PUBLIC_TITLE_KEYS[pathname];
  const title = titleKey ? `${t(titleKey)} · ${t('common.appName')}` : t('common.appName');
  useEffect(() => system.setPageTitle?.(title), [system, title]);
  return null;
}
