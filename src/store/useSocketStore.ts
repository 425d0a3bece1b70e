import { create } from 'zustand';

/** `disconnected` lasts from a failure until a later attempt succeeds. */
type SocketStatus = 'connecting' | 'connected' | 'disconnected';

export const useSocketStore = create<{ status: SocketStatus }>(() => ({ status: 'connecting' }));
