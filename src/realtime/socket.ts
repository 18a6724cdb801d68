import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { getAbsoluteUrl } from '../api/client';
import type { Unsubscribe } from '../services/adapters';
import { clearSession } from '../store/sessionStore';
import { emitServerEvent } from './serverEvents';
import { SocketClient, type ClientEvents } from './SocketClient';

const useConnectionStore = create(() => ({ isConnected: false }));

let activeClient: SocketClient | undefined;

/** Keeps the socket of the session connected while the phone has a network. */
export function startSocket(token: string): Unsubscribe {
  const client = new SocketClient({
    url: getAbsoluteUrl('/ws').replace(/^http/, 'ws'),
    token,
    onFrame: emitServerEvent,
    onConnectionChange: (isConnected) => useConnectionStore.setState({ isConnected }),
    onUnauthenticated: clearSession,
  });
  const syncConnection = () => (onlineManager.isOnline() ? client.connect() : client.disconnect());
  const subscriptions = [
    onlineManager.subscribe(syncConnection),
    focusManager.subscribe(syncConnection),
  ];
  activeClient = client;
  syncConnection();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    client.disconnect();
    activeClient = undefined;
  };
}

export function useIsSocketConnected(): boolean {
  return useConnectionStore((connection) => connection.isConnected);
}

/** Returns false if the socket is not connected, in which case the caller uses HTTP. */
export function sendSocketPing(ping: ClientEvents['ping']): boolean {
  // Android pauses the reconnection timer in the background, where location fixes still arrive.
  if (!focusManager.isFocused() && onlineManager.isOnline()) {
    activeClient?.connect();
  }
  return activeClient?.sendEvent('ping', ping) ?? false;
}
