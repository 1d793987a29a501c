import { AxiosError } from 'axios';
import { apiClient } from '@api/client';

class Refusal {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

export const refuseWith = (status, code, fields) =>
  new Refusal(status, { code, message: code, fields });

class RosterPage {
  constructor(items, nextCursor) {
    this.items = items;
    this.headers = { 'next-cursor': nextCursor };
  }
}

/** Returns a handler that pages the `rows` for which `matchesParams(row, params)` is true. */
export const serveRoster =
  (rows, matchesParams = () => true) =>
  ({ params }) => {
    const matches = rows.filter(row => matchesParams(row, params));
    const startIndex = Number(params.cursor ?? 0);
    const endIndex = startIndex + (params.limit ?? matches.length);
    return new RosterPage(
      matches.slice(startIndex, endIndex),
      endIndex < matches.length ? String(endIndex) : undefined,
    );
  };

const networkAdapter = apiClient.defaults.adapter;

afterEach(() => {
  apiClient.defaults.adapter = networkAdapter;
});

/**
 * Answers the API client from `routes`, such as `{'GET /members': [member]}`. A value may be a
 * function of `{body, params}` or a `refuseWith` result; other routes give 404.
 * Returns the requests made, as `{route, body, params}`.
 */
export const stubApi = routes => {
  const requests = [];
  apiClient.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params };
    requests.push(request);

    const handler =
      route in routes ? routes[route] : refuseWith(404, 'not_found');
    const data = await (typeof handler === 'function'
      ? handler(request)
      : handler);
    if (data instanceof Refusal) {
      throw new AxiosError(
        `${route} was refused.`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        { status: data.status, data: data.body },
      );
    }
    return data instanceof RosterPage
      ? { status: 200, data: data.items, headers: data.headers, config }
      : { status: 200, data, headers: {}, config };
  };
  return requests;
};
