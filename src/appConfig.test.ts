import type { ExpoConfig } from 'expo/config';

import createConfig from '../app.config';

jest.mock('expo/config-plugins', () => ({ withGradleProperties: (config: ExpoConfig) => config }));

function loadConfig(nodeEnv: 'development' | 'production', apiUrl?: string): ExpoConfig {
  jest.replaceProperty(process, 'env', { NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl });
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

it.each(['http://api.test', 'api.test', '', undefined])(
  'refuses to build a release whose API address is %p',
  (apiUrl) => {
    expect(() => loadConfig('production', apiUrl)).toThrow('must start with https://');
  },
);

it('passes an HTTPS address to a release', () => {
  expect(loadConfig('production', 'https://api.test').extra?.apiUrl).toBe('https://api.test');
});

it('passes an HTTP address to a development build', () => {
  expect(loadConfig('development', 'http://api.test').extra?.apiUrl).toBe('http://api.test');
});
