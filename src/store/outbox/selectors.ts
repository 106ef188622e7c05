import { createSelector } from '@reduxjs/toolkit';
import { compareNewestFirst } from '../../domain/dates';
import type { EmailSend, SendSource } from '../../domain/emailSend';
import type { RootState } from '../types';

export function selectSend(state: RootState, sendId: string): EmailSend | undefined {
  return state.outbox[sendId];
}

/** Newest first. */
export const selectSortedSends = createSelector([(state: RootState) => state.outbox], sends =>
  Object.values(sends).sort((first, second) =>
    compareNewestFirst(first.createdAt, second.createdAt),
  ),
);

export const selectSourceSends = createSelector(
  [
    selectSortedSends,
    (_state: RootState, source: SendSource) => source.kind,
    (_state: RootState, source: SendSource) => source.id,
  ],
  (sends, kind, id) => sends.filter(({ source }) => source.kind === kind && source.id === id),
);

/** The newest send to each address. Failed ones are left out, since the address may be wrong. */
export const selectLatestSendsByRecipient = createSelector([selectSortedSends], sends => {
  const sendByAddress = new Map<string, EmailSend>();
  for (const send of sends) {
    const address = send.recipient.toLowerCase();
    if (send.status !== 'failed' && !sendByAddress.has(address)) {
      sendByAddress.set(address, send);
    }
  }
  return [...sendByAddress.values()];
});
