import { router } from 'expo-router';

export function openPlanForm(defaultValues: { date: string; siteId?: string; guardId?: string }): void {
  router.push({ pathname: '/roster/new', params: defaultValues });
}

export function showUnassignedShifts(): void {
  router.setParams({ unassigned: 'true' });
}
