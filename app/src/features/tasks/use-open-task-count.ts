import { useLocalTasks } from './local-tasks.ts';

export function useOpenTaskCount(): number {
  return useLocalTasks().filter(({ status }) => status === 'assigned').length;
}
