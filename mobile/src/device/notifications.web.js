// A browser gets no notifications. Mail, the tab's count and the overdue banner do their job.

export const allowNotifications = async () => false;
export const readPushToken = async () => null;
export const scheduleOnly = async () => {};
export const onReminderTap = () => () => {};
