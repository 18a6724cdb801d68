import { act } from '@testing-library/react-native';

import type { ServerEvents, ServerEventType } from '../src/realtime/serverEvents';
import { buildTimestamp } from './fixtures';

type ClientFrame = { type: string; data: unknown };

/** Replaces the global `WebSocket`, and answers `auth` and `heartbeat` as the server does. */
export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;

  constructor(readonly url: string) {
    fakeSocket.connections.push(this);
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(text: string) {
    const frame: ClientFrame = JSON.parse(text);
    fakeSocket.sentFrames.push(frame);
    if (fakeSocket.isResponsive && frame.type === 'auth') {
      void Promise.resolve().then(() => this.receive('auth.ok', { serverTime: buildTimestamp() }));
    }
    if (fakeSocket.isResponsive && frame.type === 'heartbeat') {
      void Promise.resolve().then(() => this.receive('heartbeat', {}));
    }
  }

  receive<Type extends ServerEventType>(type: Type, data: ServerEvents[Type]) {
    this.onmessage?.({ data: JSON.stringify({ type, data }) });
  }

  close() {
    this.isClosed = true;
  }
}

export const fakeSocket = {
  connections: [] as FakeWebSocket[],
  /** The frames that the app has sent, oldest first. */
  sentFrames: [] as ClientFrame[],
  /** False makes every connection half-open. */
  isResponsive: true,

  /** Delivers a server event to the app. */
  async emit<Type extends ServerEventType>(type: Type, data: ServerEvents[Type]) {
    await act(async () => fakeSocket.connections.at(-1)?.receive(type, data));
  },

  /** Closes the connection from the server's side. */
  async close(code = 1006) {
    await act(async () => fakeSocket.connections.at(-1)?.onclose?.({ code }));
  },

  reset() {
    fakeSocket.connections = [];
    fakeSocket.sentFrames = [];
    fakeSocket.isResponsive = true;
  },
};
