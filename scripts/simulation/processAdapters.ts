import type { ServiceAdapters } from '@/adapters/types';
import type { Unsubscribe } from '@/domain/emitter';

type Subscribe<Listener> = (listener: Listener) => Unsubscribe;

export interface ProcessAdapters {
  adapters: ServiceAdapters;
  /** After this, no event and no pending connect reaches the process. */
  detach(): void;
}

/** Gives one app process access to `adapters`, which outlive it. */
export function createProcessAdapters(adapters: ServiceAdapters): ProcessAdapters {
  const { matLink, deviceControl, notifier, audioPlayer } = adapters;
  const subscriptions: Unsubscribe[] = [];
  let isAttached = true;

  function trackSubscriptions<Listener>(subscribe: Subscribe<Listener>): Subscribe<Listener> {
    return (listener) => {
      const unsubscribe = subscribe(listener);
      subscriptions.push(unsubscribe);
      return unsubscribe;
    };
  }

  return {
    adapters: {
      ...adapters,
      audioPlayer: { ...audioPlayer, onEvent: trackSubscriptions(audioPlayer.onEvent) },
      notifier: { ...notifier, onTap: trackSubscriptions(notifier.onTap) },
      deviceControl: { ...deviceControl, onForegroundChange: trackSubscriptions(deviceControl.onForegroundChange) },
      matLink: {
        ...matLink,
        onBreathSamples: trackSubscriptions(matLink.onBreathSamples),
        onStatus: trackSubscriptions(matLink.onStatus),
        onDisconnect: trackSubscriptions(matLink.onDisconnect),
        onBluetoothStateChange: trackSubscriptions(matLink.onBluetoothStateChange),
        connect: (id) => matLink.connect(id).finally(() => (isAttached ? undefined : new Promise(() => {}))),
      },
    },

    detach() {
      isAttached = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
