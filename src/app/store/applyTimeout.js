/** Settles as `operation` does, or rejects after `timeoutMs`. The operation itself continues. */
export function applyTimeout(operation, timeoutMs) {
    let timer;
    const timeout = new Promise((_, reject) => {
        timer = setTimeout(() => reject(new Error(`await operation: no result within ${timeoutMs} ms`)), timeoutMs);
    });

    return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}
