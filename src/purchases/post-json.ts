const REQUEST_TIMEOUT_MS = 30_000;

async function fetchJson(url: string, body: object, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}.`);
  return response.json();
}

/** Returns the response body, or null after a network error, a timeout, an error status or a body of another shape. */
export async function postJson<ResponseBody>(
  url: string,
  body: object,
  responseSchema: { assert: (data: unknown) => ResponseBody },
): Promise<ResponseBody | null> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  // On Android, expo/fetch never settles the read of a body whose transfer fails, so aborting is not enough.
  const timeout = new Promise<null>((resolve) => controller.signal.addEventListener('abort', () => resolve(null)));
  const request = fetchJson(url, body, controller.signal).then(responseSchema.assert);
  try {
    return await Promise.race([request, timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timeoutId);
  }
}
