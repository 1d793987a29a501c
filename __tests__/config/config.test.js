import { createConfig } from '@config';

test('a release build refuses a server without HTTPS', () => {
  expect(() =>
    createConfig({ serverUrl: 'http://care.example.org', isRelease: true }),
  ).toThrow('must use https');
});

test('a debug build accepts a local HTTP server', () => {
  expect(
    createConfig({ serverUrl: 'http://localhost:8000/', isRelease: false }),
  ).toEqual({ serverUrl: 'http://localhost:8000' });
});

test.each([undefined, 'care.example.org', 'https://'])(
  'the server address %s is refused',
  serverUrl => {
    expect(() => createConfig({ serverUrl, isRelease: false })).toThrow(
      'SERVER_URL must be an http(s) URL',
    );
  },
);
