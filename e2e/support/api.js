/** Returns a client whose methods resolve with the reply's JSON body and reject on an error status. */
export function createApiClient(token) {
  async function sendRequest(method, path, body, { headers } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(process.env.SERVER_URL + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  return {
    get: path => sendRequest('GET', path),
    post: (...args) => sendRequest('POST', ...args),
    put: (...args) => sendRequest('PUT', ...args),
    patch: (...args) => sendRequest('PATCH', ...args),
    delete: (...args) => sendRequest('DELETE', ...args),
  };
}
