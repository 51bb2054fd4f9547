import axios, {AxiosError} from 'axios';

/** A scripted stand-in for the API and its live feed. It contains no rule logic. */
export class InMemoryServer {
  requests = [];
  sockets = [];
  handlers = new Map();

  httpClient = axios.create({adapter: config => this.handleRequest(config)});

  openSocket = (path, handlers) => {
    const socket = {path, ...handlers, isClosed: false};
    this.sockets.push(socket);
    return () => {
      socket.isClosed = true;
    };
  };

  /** Answers `route`, such as `GET /board`, with `data`: a value, a promise or a function of the request. */
  respond(route, data, status = 200) {
    this.handlers.set(route, async request => ({
      status,
      data: await (typeof data === 'function' ? data(request) : data),
    }));
  }

  respondWithError(route, status, code, details = {}) {
    this.respond(route, {code, message: code, ...details}, status);
  }

  /** Makes `route` fail as a timeout or an unreachable server does. */
  disconnect(route) {
    this.handlers.delete(route);
  }

  getRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  getRequestBodies(route) {
    return this.getRequests(route).map(request => request.body);
  }

  get currentSocket() {
    return this.sockets.at(-1);
  }

  sendMessage(message) {
    this.currentSocket.onMessage(JSON.stringify(message));
  }

  sendBoard(board) {
    this.sendMessage({
      type: 'rotation.changed',
      shopId: board.shopId,
      payload: {board},
      at: board.serverTime,
    });
  }

  async handleRequest(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      headers: config.headers,
      timeoutMs: config.timeout,
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    if (!handler) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {...(await handler(request)), config, headers: {}};
    if (response.status >= 400) {
      throw new AxiosError('Refused', undefined, config, undefined, response);
    }
    return response;
  }
}
