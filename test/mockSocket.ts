import { EventEmitter } from 'events';

const openSockets = new Set<EventEmitter>();

/** Stands in for socket.io-client's `io`. It opens no connection. */
export function createMockSocket() {
  const emitter = new EventEmitter();
  openSockets.add(emitter);
  return {
    active: true,
    on: emitter.on.bind(emitter),
    off: () => emitter.removeAllListeners(),
    disconnect: () => openSockets.delete(emitter),
  };
}

export function emitSocketEvent(name: string, payload?: unknown): void {
  openSockets.forEach(socket => socket.emit(name, payload));
}

export function countOpenSockets(): number {
  return openSockets.size;
}
