import { getNextRequestDelayMs, isSendPending, type EmailSend } from '../../domain/emailSend';
import { selectIsOnline } from '../deviceSlice';
import { selectIsFullyLoaded } from '../launch/slice';
import { selectHasWriteFailure } from '../persistence/slice';
import { flushWrites } from '../persistence/thunks';
import type { AppDispatch, RootState } from '../types';
import { advanceSend } from './advanceSend';
import { selectSend, selectSortedSends } from './selectors';

interface StoreAccess {
  dispatch: AppDispatch;
  getState: () => RootState;
}

interface OutboxProcessor {
  /** Advances the sends that are due, one request at a time, then sets a timer for the next. */
  processOutbox(store: StoreAccess): Promise<void>;
  /** Makes every pending send due. */
  clearBackoff(): void;
}

/** The pending sends that can make a request now, oldest first. */
function selectRunnableSends(state: RootState): EmailSend[] {
  if (!selectIsFullyLoaded(state) || !selectIsOnline(state)) {
    return [];
  }
  // Uploading an id that is not stored could send the email twice after a restart.
  const canUpload = !selectHasWriteFailure(state);
  return selectSortedSends(state)
    .filter(send => isSendPending(send) && (canUpload || send.acceptedAt !== null))
    .reverse();
}

export function createOutboxProcessor(): OutboxProcessor {
  const dueTimeMsById = new Map<string, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;

  function getDueTimeMs(send: EmailSend): number {
    return dueTimeMsById.get(send.id) ?? 0;
  }

  function findNextSend(state: RootState): EmailSend | undefined {
    return selectRunnableSends(state).sort(
      (first, second) => getDueTimeMs(first) - getDueTimeMs(second),
    )[0];
  }

  function findDueSend(state: RootState): EmailSend | undefined {
    const send = findNextSend(state);
    return send && getDueTimeMs(send) <= Date.now() ? send : undefined;
  }

  function updateDueTime(sendId: string, state: RootState): void {
    const send = selectSend(state, sendId);
    if (send && isSendPending(send)) {
      dueTimeMsById.set(sendId, Date.now() + getNextRequestDelayMs(send, Date.now()));
    } else {
      dueTimeMsById.delete(sendId);
    }
  }

  async function advanceDueSends({ dispatch, getState }: StoreAccess): Promise<void> {
    for (let send = findDueSend(getState()); send; send = findDueSend(getState())) {
      await dispatch(flushWrites());
      // During the write the send may have been deleted, or the device may have gone offline.
      if (selectRunnableSends(getState()).includes(send)) {
        await dispatch(advanceSend(send));
        updateDueTime(send.id, getState());
      }
    }
  }

  async function processOutbox(store: StoreAccess): Promise<void> {
    // A run reads the state again after each request, so it also serves this call.
    if (isRunning) {
      return;
    }
    isRunning = true;
    clearTimeout(timer);
    await advanceDueSends(store);
    isRunning = false;
    const nextSend = findNextSend(store.getState());
    if (nextSend) {
      timer = setTimeout(
        () => processOutbox(store),
        Math.max(0, getDueTimeMs(nextSend) - Date.now()),
      );
    }
  }

  return { processOutbox, clearBackoff: () => dueTimeMsById.clear() };
}
