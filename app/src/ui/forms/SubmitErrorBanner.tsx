import { Banner } from '../Banner.tsx';
import type { FormStatus } from './use-schema-form.ts';

export function SubmitErrorBanner({ form, isPinned }: { form: FormStatus; isPinned?: boolean }) {
  if (!form.submitError) return null;
  return <Banner tone="danger" message={form.submitError} action={form.submitErrorAction} isPinned={isPinned} />;
}
