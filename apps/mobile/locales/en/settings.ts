export const settings = {
  notificationChannel: 'Reminders and alerts',
};
