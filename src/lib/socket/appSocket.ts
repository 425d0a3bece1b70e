import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildApiUrl } from '@/lib/apiClient';
import { endSession } from '@/lib/session';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { useSocketStore } from '@/store/useSocketStore';
import type { ClientFrames, ServerFrames } from '@/types/socket';

import { ReconnectingSocket, type ServerFrame } from './ReconnectingSocket';

const frameListeners = new Set<(frame: ServerFrame) => void>();
let socket: ReconnectingSocket | null = null;

/** Keeps the app's one socket connected with `token` until the returned function is called. */
export function connectSocket(token: string): Unsubscribe {
  socket = new ReconnectingSocket({
    url: buildApiUrl('/ws').replace(/^http/, 'ws'),
    token,
    onFrame: dispatchFrame,
    onDisconnect: () => useSocketStore.setState({ status: 'disconnected' }),
    onUnauthorized: endSession,
  });
  reconnectSocket();

  return combineSubscriptions(
    // After an outage the connection may be half-open, so it is replaced even if it looks alive.
    onlineManager.subscribe((isOnline) => isOnline && reconnectSocket()),
    focusManager.subscribe((isFocused) => isFocused && !isSocketConnected() && reconnectSocket()),
    disconnectSocket,
  );
}

export function reconnectSocket(): void {
  useSocketStore.setState({ status: 'connecting' });
  socket?.open();
}

/** Sends a frame and returns true, or returns false while the socket is not connected. */
export function sendFrame<Type extends keyof ClientFrames>(
  type: Type,
  data: ClientFrames[Type],
): boolean {
  if (!isSocketConnected()) return false;
  socket?.send(type, data);
  return true;
}

export function subscribeToFrames<Type extends keyof ServerFrames>(
  type: Type,
  handler: (data: ServerFrames[Type]) => void,
): Unsubscribe {
  const listener = (frame: ServerFrame): void => {
    if (frame.type === type) handler(frame.data as ServerFrames[Type]);
  };
  frameListeners.add(listener);
  return () => frameListeners.delete(listener);
}

function isSocketConnected(): boolean {
  return useSocketStore.getState().status === 'connected';
}

function dispatchFrame(frame: ServerFrame): void {
  if (frame.type === 'auth:ok') useSocketStore.setState({ status: 'connected' });
  frameListeners.forEach((listener) => listener(frame));
}

function disconnectSocket(): void {
  socket?.close();
  socket = null;
  useSocketStore.setState(useSocketStore.getInitialState());
}
