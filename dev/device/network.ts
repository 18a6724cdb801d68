import type { NetworkAdapter } from '../../src/services/adapters';
import { apiUrl } from '../apiUrl';
import { subscribeToDevice, useDeviceStore } from './deviceStore';

type RequestListener = (url: string, body: unknown) => void;

const successListeners = new Set<RequestListener>();

export const network: NetworkAdapter = {
  subscribe(listener) {
    listener(useDeviceStore.getState().isConnected);
    return subscribeToDevice('isConnected', listener);
  },
};

/** Reports each HTTP request of the app that got a 2xx response. */
export function subscribeToSuccessfulRequests(listener: RequestListener) {
  successListeners.add(listener);
  return () => void successListeners.delete(listener);
}

class DeviceRequest extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null) {
    if (!useDeviceStore.getState().isConnected) {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      return;
    }
    this.addEventListener('load', () => {
      if (this.status < 300) {
        successListeners.forEach((listener) => listener(this.responseURL, body));
      }
    });
    super.send(body);
  }
}

class DeviceSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    // Metro's reload socket has another host and stays connected.
    if (new URL(url).host === new URL(apiUrl).host) {
      const unsubscribe = network.subscribe((isConnected) => isConnected || this.close());
      this.addEventListener('close', unsubscribe);
    }
  }
}

/** Makes the app's requests and sockets fail while the simulated phone is disconnected. */
export function interceptNetwork() {
  window.XMLHttpRequest = DeviceRequest;
  window.WebSocket = DeviceSocket;
}
