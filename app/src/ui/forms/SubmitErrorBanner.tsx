import { Banner } from '../Banner.tsx';
import type { FormStatus } from './use-schema-form.ts';

/** The banner does not scroll, so with the keyboard open, larger text would leave the form no room. */
const MAX_FONT_SCALE = 1.25;

export function SubmitErrorBanner({ form }: { form: FormStatus }) {
  if (!form.submitError) return null;
  return (
    <Banner tone="danger" message={form.submitError} action={form.submitErrorAction} maxFontScale={MAX_FONT_SCALE} />
  );
}
