import { describeOverlap } from '@patrol/domain/locales/describe-shift';
import { type OverlappingShift, OverlappingShiftSchema } from '@patrol/domain/schemas/roster';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { ResponseError } from '../../app-error.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';

/** A useSchemaForm whose error names the other shift if the server rejects an overlap. */
export function usePlanForm<Input extends FieldValues, Output>(
  options: Parameters<typeof useSchemaForm<Input, Output>>[0],
) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [otherShift, setOtherShift] = useState<OverlappingShift | null>(null);
  const form = useSchemaForm<Input, Output>({
    ...options,
    async onSubmit(values) {
      setOtherShift(null);
      try {
        await options.onSubmit(values);
      } catch (error) {
        const details = error instanceof ResponseError ? error.body.otherShift : undefined;
        if (v.is(OverlappingShiftSchema, details)) setOtherShift(details);
        throw error;
      }
    },
  });
  return { ...form, submitError: otherShift ? describeOverlap(t, formatter, otherShift) : form.submitError };
}
