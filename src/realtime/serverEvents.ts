import { useEffect, useEffectEvent } from 'react';

import type { Schemas } from '../api/types';
import type { Unsubscribe } from '../services/adapters';

export type ServerEvents = Schemas['ServerEvents'];

export type ServerEventType = keyof ServerEvents;

export type ServerFrame<Type extends ServerEventType = ServerEventType> = {
  type: Type;
  data: ServerEvents[Type];
};

const listeners = new Set<(frame: ServerFrame) => void>();

export function emitServerEvent(frame: ServerFrame) {
  listeners.forEach((listener) => listener(frame));
}

export function subscribeToServerEvents(listener: (frame: ServerFrame) => void): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Calls `listener` for each event of `type` while the component is mounted. */
export function useServerEvent<Type extends ServerEventType>(
  type: Type,
  listener: (data: ServerEvents[Type]) => void,
) {
  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === type) {
      listener(frame.data as ServerEvents[Type]);
    }
  });
  useEffect(() => subscribeToServerEvents((frame) => handleFrame(frame)), []);
}
