import { act } from '@testing-library/react-native';

/** Every socket that the current test has opened, oldest first. */
export const fakeSockets = [];

class FakeWebSocket {
  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    fakeSockets.push(this);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }
}

function emitEvent(handlerName, event = undefined) {
  return act(async () => {
    fakeSockets.at(-1)[handlerName](event);
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function receiveFrame(type, data = {}) {
  return emitEvent('onmessage', { data: JSON.stringify({ type, data }) });
}

/** Opens the newest socket and accepts its token. */
export async function acceptSocket() {
  await emitEvent('onopen');
  await receiveFrame('auth:ok');
}

export function closeSocket(code = 1006) {
  return emitEvent('onclose', { code });
}

/** The data of the frames of `type` that the app has sent on any socket. */
export function getSentData(type) {
  return fakeSockets
    .flatMap((socket) => socket.sentFrames)
    .filter((frame) => frame.type === type)
    .map((frame) => frame.data);
}

export function resetFakeWebSocket() {
  fakeSockets.length = 0;
  globalThis.WebSocket = FakeWebSocket;
}
