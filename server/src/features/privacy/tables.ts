export interface PrivacyTables {}
