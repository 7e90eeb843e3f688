import { useLocalTasks } from './use-local-tasks.ts';

export function useOpenTaskCount(): number {
  return useLocalTasks().filter(({ status }) => status === 'assigned').length;
}
