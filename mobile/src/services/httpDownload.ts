import { CALL_TIMEOUT_MS } from '@hourwell/api';

/** The files are served with `no-store`, so no plain copy stays in the phone's HTTP cache. */
export async function httpDownload(url: string) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), CALL_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  } finally {
    clearTimeout(timer);
  }
}
