export interface Service {
  close(): Promise<void>;
}

const GRACE_MS = 5000;

/** Under npm, one Ctrl+C arrives twice, so a repeated signal is no reason to cut the shutdown short. */
export function closeOnSignal(service: Service): void {
  let closing = false;
  async function close(): Promise<void> {
    if (closing) return;
    closing = true;
    setTimeout(() => process.exit(1), GRACE_MS).unref();
    await service.close();
    console.log('Stopped.');
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, close);
}
