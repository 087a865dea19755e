/** A Notifier that only keeps a list, for the sample family and for browsers. */
export function createMemoryNotifier() {
  const pending = new Map();
  return {
    schedule: async (id, fireAt, text) => void pending.set(id, { id, fireAt, text }),
    cancelAll: async () => pending.clear(),
    permission: async () => 'granted',
    pending: () => [...pending.values()],
  };
}

export const sampleNotifier = createMemoryNotifier();
