export interface AlarmSignal {}
