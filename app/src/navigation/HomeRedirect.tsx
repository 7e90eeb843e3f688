import { Redirect } from 'expo-router';
import { useOptionalProfile } from '../features/auth/use-session.ts';
import { HOME_PATHS } from './items.ts';

export function HomeRedirect() {
  const profile = useOptionalProfile();
  return <Redirect href={profile === null ? '/sign-in' : HOME_PATHS[profile.user.role]} />;
}
