export interface ReportShareTables {}
