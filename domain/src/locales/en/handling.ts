export const handling = {
  acknowledge: 'Acknowledge',
  phone: 'Phone',
  callGuard: 'Call guard',
  openShift: 'Open shift',
  conflict: {
    alert_already_acknowledged: '{{name}} has already acknowledged this alert.',
    alert_already_resolved: '{{name}} has already resolved this alert.',
    event_already_acknowledged: '{{name}} has already acknowledged this event.',
    event_already_closed: '{{name}} has already closed this event.',
  },
};
