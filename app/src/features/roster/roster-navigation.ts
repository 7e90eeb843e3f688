import { router, useNavigation } from 'expo-router';
import { StackActions, useNavigationState } from 'expo-router/react-navigation';
import { navigateBack } from '../../ui/record-navigation.ts';

const ROSTER_ROUTE_NAME = 'roster/index';

export function openPlanForm(defaultValues: { date: string; siteId?: string; guardId?: string }): void {
  router.push({ pathname: '/roster/new', params: defaultValues });
}

/** Returns a function that closes the plan form. A roster below it keeps its view and filters, and moves to `date`. */
export function useClosePlanForm(): (date: string) => void {
  const navigation = useNavigation();
  const isAboveRoster = useNavigationState(({ routes }) => routes.at(-2)?.name === ROSTER_ROUTE_NAME);
  return (date) => {
    if (isAboveRoster) navigation.dispatch(StackActions.popTo(ROSTER_ROUTE_NAME, { date }, { merge: true }));
    else navigateBack(`/roster?date=${date}`);
  };
}

export function showUnassignedShifts(): void {
  router.setParams({ unassigned: 'true' });
}
