export interface Charts {}
