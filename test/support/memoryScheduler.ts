export function createMemoryScheduler(clock) {
  const pending = new Map();
  let listener;

  function emitEvent(type, notificationId) {
    const { messageId } = scheduler.delivered.find(({ id }) => id === notificationId);
    return listener?.({ type, notificationId, messageId });
  }

  const scheduler = {
    permission: 'granted',
    exactAlarmsAllowed: true,
    delivered: [],

    async schedule(id, fireAt, title, body, messageId) {
      if (fireAt <= clock.now()) throw new Error(`fireAt ${fireAt} is not in the future`);
      pending.set(id, { id, fireAt, title, body, messageId });
    },
    async cancel(id) {
      pending.delete(id);
    },
    listScheduled: async () => [...pending.values()],
    requestPermission: async () => scheduler.permission,
    getStatus: async () => ({
      notificationsAllowed: scheduler.permission === 'granted',
      exactAlarmsAllowed: scheduler.exactAlarmsAllowed,
    }),
    openNotificationSettings: async () => {},
    openExactAlarmSettings: async () => {},
    setEventListener(newListener) {
      listener = newListener;
    },

    async deliverDue() {
      const dueEntries = [...pending.values()].filter(({ fireAt }) => fireAt <= clock.now());
      dueEntries.forEach(({ id }) => pending.delete(id));
      scheduler.delivered.push(...dueEntries);
      for (const { id } of dueEntries) await emitEvent('delivered', id);
    },
    press: (id) => emitEvent('pressed', id),
    snooze: (id) => emitEvent('snoozed', id),
    clearSchedule: () => pending.clear(),
  };
  return scheduler;
}
