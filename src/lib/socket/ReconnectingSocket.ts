import type { ClientFrames, ServerFrames } from '@/types/socket';

const CONNECTION_TIMEOUT_MS = 30_000;
/** The server sends a heartbeat every 20 s, so a longer silence means a half-open connection. */
const IDLE_TIMEOUT_MS = 45_000;
const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;
const CLOSE_CODE_UNAUTHORIZED = 4401;

export interface ServerFrame<Type extends keyof ServerFrames = keyof ServerFrames> {
  type: Type;
  data: ServerFrames[Type];
}

interface SocketOptions {
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  onDisconnect: () => void;
  onUnauthorized: () => void;
}

/** An authenticated WebSocket that reconnects until it is closed or its token is refused. */
export class ReconnectingSocket {
  private webSocket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: SocketOptions) {}

  /** Connects at once, replacing the current connection or backoff. */
  open(): void {
    this.close();
    this.webSocket = new WebSocket(this.options.url);
    this.webSocket.onopen = () => this.send('auth', { token: this.options.token });
    this.webSocket.onmessage = (event) => this.handleFrame(JSON.parse(event.data));
    this.webSocket.onclose = (event) => this.handleClose(event.code);
    this.restartTimer(() => this.handleClose(), CONNECTION_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.webSocket) return;
    this.webSocket.onopen = this.webSocket.onmessage = this.webSocket.onclose = null;
    this.webSocket.close();
    this.webSocket = null;
  }

  send<Type extends keyof ClientFrames>(type: Type, data: ClientFrames[Type]): void {
    this.webSocket?.send(JSON.stringify({ type, data }));
  }

  private handleFrame(frame: ServerFrame): void {
    // `auth:ok` alone does not reset the backoff: the server may fail again on the first resend.
    if (frame.type === 'heartbeat' || frame.type === 'message:new') this.failureCount = 0;
    this.restartTimer(() => this.handleClose(), IDLE_TIMEOUT_MS);
    this.options.onFrame(frame);
  }

  private handleClose(code?: number): void {
    this.close();
    if (code === CLOSE_CODE_UNAUTHORIZED) return this.options.onUnauthorized();
    this.restartTimer(() => this.open(), getBackoffMs(this.failureCount++));
    this.options.onDisconnect();
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}

/** Exponential, with jitter so that phones do not all reconnect together after a restart. */
function getBackoffMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
