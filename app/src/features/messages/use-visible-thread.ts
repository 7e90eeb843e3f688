import { MAX_PAGE_SIZE } from '@patrol/domain/limits';
import { PushDataSchema } from '@patrol/domain/schemas/push';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { useAdapters } from '../../adapters/adapters.ts';
import { createRetryLoop } from '../../sync/retry-loop.ts';
import { useIsScreenVisible } from '../../ui/use-is-screen-visible.ts';

/** While a thread is on screen, its incoming messages are marked as read and their pushes are not shown. */
export function useVisibleThread(
  threadId: string,
  unreadIds: string[],
  onRead: (messageIds: string[]) => Promise<unknown>,
): void {
  const { clock, pushNotifications } = useAdapters();
  const isVisible = useIsScreenVisible();
  const receiptIds = unreadIds.slice(0, MAX_PAGE_SIZE);
  const receiptKey = receiptIds.join();
  const sendReceipt = useEffectEvent(async () => {
    await onRead(receiptIds);
  });

  useEffect(() => {
    if (!isVisible || receiptKey === '') return;
    const abortController = new AbortController();
    void createRetryLoop({ clock, signal: abortController.signal }, () => sendReceipt()).runNow();
    return () => abortController.abort();
  }, [clock, isVisible, receiptKey]);

  useEffect(() => {
    if (!isVisible) return;
    return pushNotifications?.setForegroundFilter((data) => v.is(PushDataSchema, data) && data.threadId === threadId);
  }, [isVisible, pushNotifications, threadId]);
}
