import { Banner } from '../Banner.tsx';
import type { FormStatus } from './use-schema-form.ts';

export function SubmitErrorBanner({ form }: { form: FormStatus }) {
  return form.submitError ? <Banner tone="danger" message={form.submitError} action={form.submitErrorAction} /> : null;
}
