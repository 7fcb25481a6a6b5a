import { parseApiUrl } from './parseApiUrl';

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/', { isRelease: true })).toBe(
    'https://api.example.com',
  );
});

it('refuses HTTP in a release build', () => {
  expect(() => parseApiUrl('http://api.example.com', { isRelease: true })).toThrow('https://');
});

it('accepts HTTP in a development build', () => {
  expect(parseApiUrl('http://localhost:8000', { isRelease: false })).toBe('http://localhost:8000');
});

it('refuses a missing address', () => {
  expect(() => parseApiUrl(undefined, { isRelease: false })).toThrow('EXPO_PUBLIC_API_URL');
});
