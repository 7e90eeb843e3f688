export interface PhotoStorage {}
