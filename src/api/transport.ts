import axios from 'axios';
import type {AppDependencies} from '../types/dependencies';

/** Creates the HTTP and WebSocket clients for the server at `apiUrl`. */
export function createTransport(
  apiUrl: string,
): Pick<AppDependencies, 'httpClient' | 'openSocket'> {
  const socketUrl = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
  return {
    httpClient: axios.create({baseURL: apiUrl}),
    openSocket(path, handlers) {
      const socket = new WebSocket(socketUrl + path);
      socket.onopen = handlers.onOpen;
      socket.onmessage = event => handlers.onMessage(event.data);
      socket.onclose = handlers.onClose;
      return () => socket.close();
    },
  };
}
