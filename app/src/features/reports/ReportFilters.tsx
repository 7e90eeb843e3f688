import { PERIOD_PRESETS, type PeriodPreset } from '@patrol/domain/rules/report-periods';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { DateInput } from '../../ui/inputs/DateInput.tsx';
import { SiteFilter } from '../../ui/inputs/Filters.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import { useReportFilters } from './use-report-filters.ts';

const PERIOD_CHOICES = [...PERIOD_PRESETS, 'custom'] as const;

export function ReportFilters({ periodError }: { periodError?: string }) {
  const t = useTranslate();
  const { availableTypes, type, preset, period, setFilters } = useReportFilters();

  function selectPreset(choice: PeriodPreset | 'custom' | null) {
    setFilters(choice === 'custom' ? { preset: null, ...period } : { preset: choice, from: null, to: null });
  }

  return (
    <>
      <ChipInput
        label={t('reports.report')}
        isLabelHidden
        options={availableTypes.map((value) => ({ value, label: t(`reports.type.${value}`) }))}
        value={type}
        onChange={(value) => setFilters({ type: value })}
      />
      <Row wrap align="flex-start">
        <SiteFilter />
        <SelectInput
          isInline
          isLabelInside
          label={t('reports.period')}
          options={PERIOD_CHOICES.map((value) => ({ value, label: t(`reports.preset.${value}`) }))}
          value={preset}
          onChange={selectPreset}
        />
        {preset === 'custom' && (
          <Row wrap align="flex-start" style={styles.dates}>
            <DateInput
              isInline
              isLabelInside
              label={t('reports.from')}
              value={period.from}
              onChange={(from) => setFilters({ from })}
            />
            <DateInput
              isInline
              isLabelInside
              label={t('reports.to')}
              value={period.to}
              error={periodError}
              onChange={(to) => setFilters({ to })}
            />
          </Row>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ dates: { flexGrow: 1, maxWidth: '100%' } });
