export interface Reminders {}
