/** A closed page runs nothing. The server e-mails notifications that stay unread instead. */
export function scheduleBackgroundTask(_task: () => Promise<void>): void {}
