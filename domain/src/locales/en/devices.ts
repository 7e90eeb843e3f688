export const devices = {
  device: 'Device',
  platform: 'Type',
  platforms: { android: 'Android', ios: 'iPhone or iPad', other: 'Other' },
  assignedTo: 'Used by',
  nobody: 'Nobody',
  notifications: 'Notifications',
  notificationsOn: 'On',
  notificationsOff: 'Off',
  notificationsOffHint: 'A phone gets notifications while someone is signed in on it and has allowed them.',
  empty: 'No devices yet',
  emptyHint: 'A phone adds itself when someone signs in and allows notifications. You can also list one by hand.',
  addFirst: 'Add first device',
  notificationsOnHint:
    'If you delete this device, it gets no notifications until the app is started on it again. To lock out a lost phone, deactivate its user.',
  push: {
    guardReason: 'Allow notifications to get tasks, messages and reminders while the phone is in your pocket.',
    controlReason: 'Allow notifications to hear of alarms and urgent incidents while the app is closed.',
    allow: 'Allow notifications',
    urgentChannel: 'Alarms and emergencies',
    updatesChannel: 'Tasks, messages and shifts',
  },
  errors: {
    device_in_use: 'Someone is signed in on this device. It passes to the next person who signs in on it.',
  },
};
