import { TurboModuleRegistry } from 'react-native';
import { resolveApiUrl } from './apiUrl';

test('uses the configured URL without its trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([
  ['http://studio.local:8081/index.bundle?platform=ios', 'http://studio.local:8000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
  ['file:///Vanitone.app/main.jsbundle', 'http://localhost:8000'],
])('a development build loaded from %s uses %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  expect(resolveApiUrl(undefined)).toBe(expectedUrl);
});
