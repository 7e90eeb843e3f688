export const privacy = {
  retention: {
    title: 'How long data is kept',
    notChosen: 'Nothing is deleted until you save. The periods below are our suggestion.',
    schedule: 'Older data is removed once a day, for good. Reports that you have already shared do not change.',
    coordinateMonths: 'Locations',
    visitorNameMonths: 'Visitors’ names',
    eventMonths: 'Events, photos and messages',
    hint: {
      coordinateMonths: 'Where guards were when they scanned or reported. Results, distances and flags stay.',
      visitorNameMonths: 'The name, notes and photos of a visit. Its times stay.',
      eventMonths: 'Incidents, alarms, interventions and visits. New reports no longer list them.',
    },
    unlimited: 'Keep without limit',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    save: 'Save periods',
    confirmTitle: 'Apply shorter periods?',
    confirm: 'Apply periods',
    removesNothing:
      'Nothing is old enough to be removed yet. From now on, data is removed for good when it reaches this age.',
    removes: 'Within a day, this is removed for good:',
    shiftCount_one: 'the locations of {{count, number}} shift',
    shiftCount_other: 'the locations of {{count, number}} shifts',
    visitCount_one: 'the visitor’s name from {{count, number}} visit',
    visitCount_other: 'the visitors’ names from {{count, number}} visits',
    eventCount_one: '{{count, number}} event',
    eventCount_other: '{{count, number}} events',
    photoCount_one: '{{count, number}} photo',
    photoCount_other: '{{count, number}} photos',
    messageCount_one: '{{count, number}} message',
    messageCount_other: '{{count, number}} messages',
  },
  subject: {
    title: 'Export or erase a person’s data',
    hint: 'Search for a current or former user, or for a visitor.',
    visitor: 'Visitor',
    visitorHint: 'This covers every visit under this name, also those of anyone else with the same name.',
    chooseAnother: 'Choose another person',
    export: 'Export data',
    exportFileName: 'Personal data',
    erase: 'Erase person',
    deactivateFirst: 'This person can still sign in. Deactivate them before you erase their data.',
    openUser: 'Open in Users & roles',
    effect: {
      user: 'Erasing replaces their name, and removes their email address and phone number, in all records and in the activity log. Their shifts and scans stay without their name, so results stay right.',
      visitor:
        'Erasing removes their name from all records, and the notes and photos of their visits. The times of the visits stay, so counts stay right.',
    },
    limits:
      'In typed text, only the full name is found. A first name or a nickname on its own stays, and so do photos of incidents.',
    noShares:
      'This person was found in no report that clients can still open. Files that they downloaded earlier cannot be changed.',
    shares_one:
      'This shared report may name the person, and stays as it is. Revoke it if the client should no longer see it. Files that were already downloaded cannot be changed.',
    shares_other:
      'These {{count}} shared reports may name the person, and stay as they are. Revoke them if the client should no longer see them. Files that were already downloaded cannot be changed.',
    eraseTitle: 'Erase {{name}}?',
    eraseMessage: 'This cannot be undone. Reports that you have already shared keep the name.',
    eraseConfirm: 'Erase for good',
    erased: 'The person’s data is erased.',
  },
  erasedUser: 'Erased person {{number}}',
  notice: {
    title: 'What this app records',
    records: 'Your shifts, scans, reports, photos, tasks and messages are saved with their time.',
    location:
      'Your location is saved only at the moment of such an action, a welfare check or an SOS. Never in between, and never in the background.',
    readers:
      'Supervisors and administrators of {{organisation}} see this. Clients get reports, which name you only if the sender chooses so. Ask your administrator for a copy of your data, or how long it is kept.',
    dismiss: 'Got it',
  },
  errors: {
    invalid_retention_period: 'Choose 1 to 120 months.',
    user_still_active: 'This person can still sign in. Deactivate them first.',
  },
};
