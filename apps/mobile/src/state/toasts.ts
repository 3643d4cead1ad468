import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  /** An error stays until it is dismissed. */
  tone?: 'error';
  undo?: () => unknown;
}

const SHOWN_MS = 8000;
const MOST_SHOWN = 3;

export const useToastMessages = create<{ messages: ToastMessage[] }>(() => ({ messages: [] }));

export function removeToast(message: ToastMessage): void {
  useToastMessages.setState(({ messages }) => ({
    messages: messages.filter((m) => m !== message),
  }));
}

/** A new message replaces the last one, but never an error that has not been read. */
export function showToast(message: ToastMessage): void {
  useToastMessages.setState(({ messages }) => {
    const errors = messages.filter((m) => m.tone === 'error' && m.text !== message.text);
    return { messages: [...errors, message].slice(-MOST_SHOWN) };
  });
  if (message.tone !== 'error') setTimeout(() => removeToast(message), SHOWN_MS);
}
