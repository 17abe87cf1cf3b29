/** The phone's two HTTP clients, over Node's `fetch`. They reach the API under test and no other host. */
export function createNetwork(device, emit) {
  const running = new Map<number, AbortController>();
  const streams = new Set<AbortController>();
  let lastId = 0;

  async function reach(url: string, init: RequestInit) {
    if (!url.startsWith(device.apiUrl)) throw new Error(`The app called another host: ${url}`);
    if (!device.reachesApi) throw new Error('The host cannot be reached.');
    const response = await fetch(url, init);
    if (device.losesReply?.(init.method, url)) throw new Error('The connection was lost.');
    return response;
  }

  function bodyOf({ string, formData }) {
    if (!formData) return string;
    const form = new FormData();
    for (const part of formData) {
      if (part.uri) form.append(part.fieldName, new Blob([device.files.get(part.uri)]), part.name);
      else form.append(part.fieldName, part.string);
    }
    return form;
  }

  async function request(id: number, method: string, url: string, given, data) {
    const controller = new AbortController();
    running.set(id, controller);
    const headers = new Headers(given);
    // As the native clients do, to add the boundary.
    if (data.formData) headers.delete('content-type');
    try {
      const response = await reach(url, {
        method,
        headers,
        body: bodyOf(data),
        signal: controller.signal,
      });
      const text = await response.text();
      emit('didReceiveNetworkResponse', [
        id,
        response.status,
        Object.fromEntries(response.headers),
        url,
      ]);
      emit('didReceiveNetworkData', [id, text]);
      emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      if (!controller.signal.aborted)
        emit('didCompleteNetworkResponse', [id, error.message, false]);
    } finally {
      running.delete(id);
    }
  }

  const sendRequest = {
    ios({ method, url, headers, data }, onId) {
      onId(++lastId);
      void request(lastId, method, url, headers, data);
    },
    android: (method, url, id, headers, data) => void request(id, method, url, headers, data),
  };

  const expoFetch = (SharedObject) => ({
    NativeResponse: class extends SharedObject {
      get status() {
        return this.reply.status;
      }
      get _rawHeaders() {
        return [...this.reply.headers];
      }
      async startStreaming() {
        const pump = async () => {
          for await (const chunk of this.reply.body) this.emit('didReceiveResponseData', chunk);
        };
        pump().then(
          () => this.emit('didComplete'),
          (error) => this.emit('didFailWithError', error.message),
        );
        return null;
      }
      cancelStreaming() {}
      text = () => this.reply.text();
      arrayBuffer = () => this.reply.arrayBuffer();
    },
    NativeRequest: class {
      controller = new AbortController();
      constructor(private response) {}
      async start(url, { method, headers }, body) {
        streams.add(this.controller);
        const { signal } = this.controller;
        this.response.reply = await reach(url, { method, headers, body, signal });
      }
      cancel = () => this.controller.abort();
    },
  });

  return {
    expoFetch,
    module: {
      sendRequest: sendRequest[device.platform],
      abortRequest: (id) => running.get(id)?.abort(),
    },
    isBusy: () => running.size > 0,
    cutStreams: () => streams.forEach((stream) => stream.abort()),
    stop: () => [...running.values(), ...streams].forEach((each) => each.abort()),
  };
}
