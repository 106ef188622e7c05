import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { requeueInterruptedUpload, type EmailSend } from '../../domain/emailSend';

/** Asks the processor to look for due sends. */
export const outboxRunRequested = createAction('outbox/runRequested');

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {} as Record<string, EmailSend>,
  reducers: {
    sendsLoaded(state, action: PayloadAction<Record<string, EmailSend>>) {
      for (const send of Object.values(action.payload)) {
        state[send.id] ??= requeueInterruptedUpload(send);
      }
    },
    sendSaved(state, { payload: send }: PayloadAction<EmailSend>) {
      state[send.id] = send;
    },
    sendsDeleted(state, { payload: sendIds }: PayloadAction<string[]>) {
      for (const sendId of sendIds) {
        delete state[sendId];
      }
    },
  },
});

export const { sendsLoaded, sendSaved, sendsDeleted } = outboxSlice.actions;
