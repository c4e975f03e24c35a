/** The timeout after which a device service counts as unavailable. */
export const SERVICE_TIMEOUT_MS = 10_000;

/** Rejects if `promise` has not settled after `timeoutMs`. The operation itself continues. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timeout after ${timeoutMs} ms.`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
