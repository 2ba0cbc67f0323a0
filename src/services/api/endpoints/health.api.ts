import type { Send } from '../client';

export const isHealthy = (send: Send) =>
  send({ method: 'GET', url: '/health', timeout: 5_000 }).then(
    () => true,
    () => false,
  );
