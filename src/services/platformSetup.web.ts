import { z } from 'zod';

// The relay's content security policy forbids the generated code that zod would try first.
z.config({ jitless: true });

// Lets the app reload offline. Browsers offer service workers on HTTPS and on localhost only.
if (!__DEV__ && 'serviceWorker' in navigator) {
  addEventListener('load', () => void navigator.serviceWorker.register('/service-worker.js').catch(() => {}));
}
