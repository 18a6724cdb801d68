import type { Schemas } from '../api/types';
import { getBackoffDelayMs } from '../utils/backoff';
import type { ServerFrame } from './serverEvents';

const HEARTBEAT_INTERVAL_MS = 20_000;
const REPLY_TIMEOUT_MS = 10_000;
const LIVENESS_CHECK_INTERVAL_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export type ClientEvents = Schemas['ClientEvents'];

type SocketClientOptions = {
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  onConnectionChange: (isConnected: boolean) => void;
  onUnauthenticated: () => void;
};

/** An authenticated WebSocket that detects a half-open connection and reconnects with backoff. */
export class SocketClient {
  private socket?: WebSocket;
  private isAuthenticated = false;
  private isAwaitingReply = false;
  /** When the connection attempt or the latest heartbeat started, on the monotonic clock. */
  private probedAtMs = 0;
  private failureCount = 0;
  private livenessTimer?: ReturnType<typeof setInterval>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SocketClientOptions) {}

  /** Connects without waiting for the backoff, unless a connection exists. */
  connect() {
    if (this.socket) {
      return;
    }
    clearTimeout(this.reconnectTimer);
    this.socket = new WebSocket(this.options.url);
    this.socket.onopen = () => this.writeFrame('auth', { token: this.options.token });
    this.socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    this.socket.onclose = ({ code }) => this.handleClose(code);
    this.startProbe();
    this.livenessTimer = setInterval(() => this.checkLiveness(), LIVENESS_CHECK_INTERVAL_MS);
  }

  disconnect() {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.livenessTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
    this.setAuthenticated(false);
  }

  /** Returns false if there is no live connection to write to. */
  sendEvent<Type extends keyof ClientEvents>(type: Type, data: ClientEvents[Type]): boolean {
    this.checkLiveness();
    if (this.isAuthenticated) {
      this.writeFrame(type, data);
    }
    return this.isAuthenticated;
  }

  private writeFrame<Type extends keyof ClientEvents>(type: Type, data: ClientEvents[Type]) {
    this.socket?.send(JSON.stringify({ type, data }));
  }

  private handleFrame(frame: ServerFrame) {
    this.isAwaitingReply = false;
    if (frame.type === 'auth.ok') {
      this.failureCount = 0;
      this.setAuthenticated(true);
    }
    this.checkLiveness();
    this.options.onFrame(frame);
  }

  private handleClose(code?: number) {
    this.disconnect();
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      this.options.onUnauthenticated();
      return;
    }
    const delayMs = getBackoffDelayMs(this.failureCount++, MAX_RECONNECT_DELAY_MS);
    this.reconnectTimer = setTimeout(() => this.connect(), delayMs);
  }

  /** Also runs for each frame in or out, because Android pauses timers in the background. */
  private checkLiveness() {
    if (!this.socket) {
      return;
    }
    const elapsedMs = performance.now() - this.probedAtMs;
    if (this.isAwaitingReply && elapsedMs >= REPLY_TIMEOUT_MS) {
      this.handleClose();
    } else if (elapsedMs >= HEARTBEAT_INTERVAL_MS) {
      this.startProbe();
      this.writeFrame('heartbeat', {});
    }
  }

  private startProbe() {
    this.probedAtMs = performance.now();
    this.isAwaitingReply = true;
  }

  private setAuthenticated(isAuthenticated: boolean) {
    this.isAuthenticated = isAuthenticated;
    this.options.onConnectionChange(isAuthenticated);
  }
}
