import { format } from 'util';

const messages: string[] = [];

/** Replaces `console.error`. A test fails if it ends with a recorded message. */
export function recordConsoleError(...data: unknown[]): void {
  messages.push(format(...data));
}

/** Returns and removes the recorded messages. A test that provokes an error asserts on them. */
export function takeConsoleErrors(): string[] {
  return messages.splice(0);
}
