import { describeErrorCode } from '@patrol/domain/locales/describe';
import { getIssueCode } from '@patrol/domain/schemas/errors';
import type { ChatMessage } from '@patrol/domain/schemas/messages';
import { RequiredTextSchema } from '@patrol/domain/schemas/primitives';
import { useRef, useState } from 'react';
import { type NativeSyntheticEvent, StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useAdapters } from '../../adapters/adapters.ts';
import { getErrorCode } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useUnsavedChangesGuard } from '../../ui/forms/UnsavedChangesProvider.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import { PRIMARY_TARGET_SIZE, SPACING, useIsAtLeast } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';

export type OutgoingMessage = Pick<ChatMessage, 'id' | 'body' | 'sentAt'>;

interface ComposerProps {
  /** Asks before the user leaves with unsent text. A tab needs no question, because it stays mounted. */
  confirmsDiscard: boolean;
  onSend(message: OutgoingMessage): Promise<unknown>;
}

/** Only a browser reports the optional fields. */
type KeyPressEvent = NativeSyntheticEvent<{ key: string; shiftKey?: boolean; isComposing?: boolean }>;

export function Composer({ confirmsDiscard, onSend }: ComposerProps) {
  const t = useTranslate();
  const { clock, generateId } = useAdapters();
  const isDesktop = useIsAtLeast('desktop');
  const hasLargeText = useHasLargeText();
  const [text, setText] = useState('');
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const failedMessageRef = useRef<OutgoingMessage | null>(null);
  const isEmpty = text.trim() === '';
  useUnsavedChangesGuard(confirmsDiscard && !isEmpty);

  const [sendMessage, isSending] = useAction(async () => {
    const result = v.safeParse(RequiredTextSchema, text);
    if (!result.success) return setErrorCode(getIssueCode(result.issues[0]));
    const body = result.output;
    // A failed request may have been stored, so its retry has the same id and content.
    const message =
      failedMessageRef.current?.body === body
        ? failedMessageRef.current
        : { id: generateId(), body, sentAt: clock.getNow() };
    try {
      await onSend(message);
      failedMessageRef.current = null;
      setErrorCode(null);
      // Keeps what was typed while the message was being sent.
      setText((currentText) => currentText.replace(text, ''));
    } catch (error) {
      failedMessageRef.current = message;
      setErrorCode(getErrorCode(error));
    }
  });

  function sendOnEnter(event: KeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (!isEmpty) void sendMessage();
  }

  return (
    <>
      {errorCode !== null && <Banner isPinned tone="danger" message={describeErrorCode(t, errorCode)} />}
      <Row align="flex-end">
        <TextInput
          label={t('messages.message')}
          placeholder={t('messages.placeholder')}
          isLabelHidden
          isInline
          multiline
          scrollEnabled
          style={styles.input}
          value={text}
          onChange={setText}
          onKeyPress={isDesktop ? sendOnEnter : undefined}
        />
        <Button
          isLarge
          variant="primary"
          icon={hasLargeText ? 'send' : undefined}
          label={t('messages.send')}
          isLabelHidden={hasLargeText}
          isDisabled={isEmpty || isSending}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // With its border, the empty field is as high as the button.
  input: { minHeight: PRIMARY_TARGET_SIZE - 2, maxHeight: 140, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
});
