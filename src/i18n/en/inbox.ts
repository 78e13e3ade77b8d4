export const inbox = {
  title: 'Inbox',
  withUnreadCount: 'Inbox, {{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  empty: 'Nothing in your inbox',
  emptyHint: 'Reminders and updates about your work arrive here.',
};
