import type { Translate } from '@patrol/domain/locales/translate';

export const KNOWN_PLATFORMS = ['android', 'ios', 'other'] as const;

/** The API accepts any platform. An unknown one is shown as it was sent. */
export function describePlatform(t: Translate, platform: string): string {
  const knownPlatform = KNOWN_PLATFORMS.find((candidate) => candidate === platform);
  return knownPlatform === undefined ? platform : t(`devices.platforms.${knownPlatform}`);
}
