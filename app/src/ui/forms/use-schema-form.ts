import { valibotResolver } from '@hookform/resolvers/valibot';
import { describeErrorCode } from '@patrol/domain/locales/describe';
import { isErrorCode } from '@patrol/domain/schemas/errors';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type PathValue,
  useForm,
  useWatch,
} from 'react-hook-form';
import type * as v from 'valibot';
import { getErrorCode, ResponseError } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { ButtonProps } from '../Button.tsx';
import type { TextInputHandle } from '../inputs/TextInput.tsx';

interface SchemaFormOptions<Input, Output> {
  /** The schema that the server validates the same values with. */
  schema: v.GenericSchema<Input, Output>;
  /** Read once, so a refetch never replaces what was typed. */
  defaultValues: DefaultValues<NoInfer<Input>> | undefined;
  onSubmit(values: Output): Promise<unknown>;
}

/** What a form's frame needs to know, whatever its fields are. */
export interface FormStatus {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** Why the latest submit failed, unless a text field says so itself. */
  submitError: string | undefined;
  /** Resolves `submitError`, such as Reload after a stale edit. */
  submitErrorAction?: ButtonProps;
}

/** For an empty field these messages would describe a format, when the field only has to be filled in. */
const EMPTY_VALUE_CODES = ['invalid_id', 'name_length'];

export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>) {
  const t = useTranslate();
  const form = useForm<Input, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });
  const values = useWatch({ control: form.control }) as Input;
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const isSubmittingRef = useRef(false);
  const [textInputsByName] = useState(() => new Map<Path<Input>, TextInputHandle>());
  const focusField = (name: Path<Input>) => textInputsByName.get(name)?.focus();
  const findInvalidTextField = () => [...textInputsByName.keys()].find((name) => form.getFieldState(name).invalid);

  async function saveValues(output: Output): Promise<void> {
    try {
      await onSubmit(output);
      form.reset(form.getValues());
    } catch (error) {
      const fieldCodes = error instanceof ResponseError ? (error.body.fields ?? {}) : {};
      for (const [name, message] of Object.entries(fieldCodes)) form.setError(name as Path<Input>, { message });
      const hasFieldError = Object.keys(fieldCodes).some((name) => name in values);
      if (!hasFieldError) form.setError('root', { message: getErrorCode(error) });
    }
  }

  async function submitForm(): Promise<void> {
    // Enter can submit while the button is disabled.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form
      .handleSubmit(saveValues)()
      .finally(() => (isSubmittingRef.current = false));
    // Focus scrolls the field and its error into view.
    const invalidName = findInvalidTextField();
    if (invalidName !== undefined) focusField(invalidName);
  }

  function describeFieldError(name: Path<Input>): string | undefined {
    const { error } = form.getFieldState(name, form.formState);
    const code = error?.message ?? error?.root?.message;
    if (code === undefined) return undefined;
    const isEmpty = (get(values, name) ?? '') === '';
    if (isEmpty && (!isErrorCode(code) || EMPTY_VALUE_CODES.includes(code))) return t('errors.required');
    return t(isErrorCode(code) ? `errors.${code}` : 'errors.invalid_value');
  }

  /** The value is unknown because an input may hold what the schema rejects, such as null for a required number. */
  function setFieldValue(name: Path<Input>, value: unknown): void {
    form.setValue(name, value as PathValue<Input, Path<Input>>, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  // Only a text field takes the focus, so the error of any other field may be out of view.
  const needsErrorSummary = Object.keys(errors).length > 0 && findInvalidTextField() === undefined;
  const errorCode = errors.root?.message ?? (needsErrorSummary ? 'validation_failed' : undefined);
  return {
    values,
    setFieldValue,
    focusField,
    resetForm: (nextValues = defaultValues) => form.reset(nextValues),
    submitForm,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting,
    submitError: errorCode && describeErrorCode(t, errorCode),
    /** The props that connect any of our inputs to a field: `<TextInput label=… {...form.bindField('name')} />`. */
    bindField: <Name extends Path<Input>>(name: Name) => ({
      value: get(values, name) as PathValue<Input, Name>,
      onChange: (value: unknown) => setFieldValue(name, value),
      onSubmitEditing: () => void submitForm(),
      error: describeFieldError(name),
      ref(textInput: TextInputHandle | null): void {
        if (textInput) textInputsByName.set(name, textInput);
        else textInputsByName.delete(name);
      },
    }),
  };
}
