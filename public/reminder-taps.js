// Part of the service worker: opens the task of a reminder that was shown through it.
self.addEventListener('notificationclick', (event) => {
  const { taskId } = event.notification.data;
  const openTask = async () => {
    const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
    if (!client) return self.clients.openWindow(`/task/${encodeURIComponent(taskId)}`);
    client.postMessage({ tappedReminder: taskId });
    return client.focus();
  };
  event.notification.close();
  event.waitUntil(openTask());
});
