// Replaces the native half of React Native's XMLHttpRequest. Like a release build it refuses
// cleartext URLs. It sends every other request to one loopback port.
import { EventEmitter } from 'node:events';
import { get } from 'node:http';

const emitter = new EventEmitter();
const activeRequests = new Map();
let nextRequestId = 1;
let serverPort: number;

export function setServerPort(port: number) {
  serverPort = port;
}

function loadUrl(requestId: number, url: URL, headers) {
  const emit = (name: string, ...values) => emitter.emit(name, [requestId, ...values]);
  if (url.protocol !== 'https:') {
    setImmediate(() => emit('didCompleteNetworkResponse', 'CLEARTEXT not permitted', false));
    return;
  }
  const options = { host: '127.0.0.1', port: serverPort, path: url.pathname, headers };
  const request = get(options, (response) => {
    if (response.headers.location) {
      response.resume();
      loadUrl(requestId, new URL(response.headers.location, url), headers);
      return;
    }
    let loadedBytes = 0;
    emit('didReceiveNetworkResponse', response.statusCode, response.headers, url.href);
    response.setEncoding('utf8');
    response.on('data', (text) => {
      loadedBytes += Buffer.byteLength(text);
      emit('didReceiveNetworkIncrementalData', text, loadedBytes, -1);
    });
    response.on('end', () => emit('didCompleteNetworkResponse', null, false));
  });
  request.on('error', (error) => emit('didCompleteNetworkResponse', error.message, false));
  activeRequests.set(requestId, request);
}

export default {
  addListener(name: string, listener) {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  },
  sendRequest(...parameters) {
    const [, , url, headers, , , , , onCreated, withCredentials] = parameters;
    const requestId = nextRequestId++;
    onCreated(requestId);
    loadUrl(requestId, new URL(url), withCredentials ? { ...headers, cookie: 'id=1' } : headers);
  },
  abortRequest: (requestId: number) => activeRequests.get(requestId).destroy(),
};
