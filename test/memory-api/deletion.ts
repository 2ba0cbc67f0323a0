import { newDeletionRequestSchema, parseOrRefuse } from '@fluebook/contract';

export function deletion(now: () => number) {
  const open = new Map();

  return {
    routes: {
      'POST /deletion-requests'({ engineer, body }) {
        const { id, reason } = parseOrRefuse(newDeletionRequestSchema, body);
        if (!open.has(engineer.id)) {
          open.set(engineer.id, {
            id,
            engineerId: engineer.id,
            reason: reason || null,
            createdAt: new Date(now()).toISOString(),
            state: 'open',
          });
        }
        return open.get(engineer.id);
      },
    },
  };
}
