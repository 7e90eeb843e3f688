import { formatTimeZone } from '@patrol/domain/locales/format';
import { TimeZoneListSchema } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';

interface TimeZoneInputProps {
  value: string;
  onChange(timezone: string | null): void;
  error: string | undefined;
}

export function TimeZoneInput(props: TimeZoneInputProps) {
  const t = useTranslate();
  const query = useApiQuery('/time-zones', TimeZoneListSchema);
  // The current value comes first. It may be an alias that the server's list lacks.
  const timezones = new Set([props.value, ...(query.data ?? [])]);
  const options = [...timezones].map((value) => ({ value, label: formatTimeZone(value) }));
  return (
    <SelectInput
      label={t('records.timezone')}
      hint={t('records.site.timezoneHint')}
      options={options}
      optionsQuery={query}
      {...props}
    />
  );
}
