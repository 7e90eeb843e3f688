import type { Role } from '@patrol/domain/schemas/users';
import { Redirect } from 'expo-router';
import { useOptionalProfile } from '../features/auth/use-session.ts';

const HOME_PATHS: Record<Role, string> = {
  guard: '/guard',
  supervisor: '/dashboard',
  admin: '/dashboard',
  client: '/shared-reports',
};

export function HomeRedirect() {
  const profile = useOptionalProfile();
  return <Redirect href={profile === null ? '/sign-in' : HOME_PATHS[profile.user.role]} />;
}
