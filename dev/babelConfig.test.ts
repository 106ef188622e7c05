import { execFileSync } from 'node:child_process';

// Babel caches its configuration, so each case needs a new process.
function loadReleaseConfiguration(apiUrl) {
  const script = "require('@babel/core').loadPartialConfig({ filename: 'index.js' })";
  const env = { ...process.env, BABEL_ENV: 'production', VANITONE_API_URL: apiUrl };
  execFileSync(process.execPath, ['-e', script], { env, stdio: 'pipe' });
}

test.each(['http://api.example.com', 'api.example.com', 'https://', ''])(
  'a release build refuses the server address "%s"',
  apiUrl => {
    expect(() => loadReleaseConfiguration(apiUrl)).toThrow('needs an https:// URL');
  },
);

test('a release build accepts an HTTPS server address', () => {
  expect(() => loadReleaseConfiguration('https://api.example.com')).not.toThrow();
});
