import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';

import { setUpBackend, TEST_ENVIRONMENT } from './test-backend';

const NODE_ARGUMENTS = ['--import', 'tsx', require.resolve('../src/main.ts')];

const backend = setUpBackend();
let serverProcess;

afterEach(() => serverProcess?.kill('SIGKILL'));

function createEnvironment(overrides) {
  return {
    ...process.env,
    ...TEST_ENVIRONMENT,
    DATABASE_URL: backend.databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  };
}

async function startServerProcess() {
  serverProcess = spawn(process.execPath, NODE_ARGUMENTS, {
    env: createEnvironment(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logLines = createInterface(serverProcess.stdout)[Symbol.asyncIterator]();

  async function waitForLogLine(pattern) {
    const { value, done } = await logLines.next();
    if (done) throw new Error(`The server exited before it logged ${pattern}.`);
    return pattern.exec(value) ?? waitForLogLine(pattern);
  }

  const [serverUrl] = await waitForLogLine(/http:\/\/127\.0\.0\.1:\d+/);
  return { serverUrl, waitForLogLine };
}

test('a missing setting stops the server with its name', () => {
  const env = createEnvironment({ STRIPE_PRICE_ID: undefined });

  expect(spawnSync(process.execPath, NODE_ARGUMENTS, { env, encoding: 'utf8' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Missing or invalid environment variables: STRIPE_PRICE_ID.'),
  });
});

test('SIGTERM stops the server after the request in progress', async () => {
  const { serverUrl, waitForLogLine } = await startServerProcess();
  const pendingRequest = request(`${serverUrl}/entitlement`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
  });
  pendingRequest.flushHeaders();
  await waitForLogLine(/incoming request/);

  serverProcess.kill('SIGTERM');
  await waitForLogLine(/Shutting down/);
  pendingRequest.end(JSON.stringify({ purchaseKey: '3b241101-e2bb-4255-8caf-4136c566a962' }));
  const [[response], [exitCode]] = await Promise.all([once(pendingRequest, 'response'), once(serverProcess, 'exit')]);

  expect({ statusCode: response.statusCode, exitCode }).toEqual({ statusCode: 200, exitCode: 0 });
});
