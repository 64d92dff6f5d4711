import { serverAddress } from './server-address';

// Under jest-expo, so that the URL parser is the one that phones have.

test.each([
  [' Assets.Example.com ', 'https://assets.example.com'],
  ['https://assets.example.com:8443/app/assets?q=1', 'https://assets.example.com:8443'],
  ['localhost:4000', 'http://localhost:4000'],
  ['http://127.0.0.1:4000/', 'http://127.0.0.1:4000'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
])('%j is %s', (typed, origin) => {
  expect(serverAddress.parse(typed)).toBe(origin);
});

test.each([
  ['http://assets.example.com', 'not encrypted'],
  ['http://192.168.1.20:4000', 'not encrypted'],
  ['http://localhost.example.com', 'not encrypted'],
  ['ftp://assets.example.com', 'must look like'],
  ['name@example.com', 'must look like'],
  ['two words', 'must look like'],
  ['', 'is required'],
])('%j is refused', (typed, cause) => {
  expect(serverAddress.safeParse(typed).error?.issues[0].message).toContain(cause);
});
