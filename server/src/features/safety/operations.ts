import { confirmInstructions } from './instructions.ts';
import { addSosLocation, triggerSos } from './sos.ts';
import { createWelfareCheck } from './welfare-checks.ts';

export const SAFETY_OPERATION_HANDLERS = { triggerSos, addSosLocation, createWelfareCheck, confirmInstructions };
