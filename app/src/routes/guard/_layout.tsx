export { GuardLayout as default } from '../../navigation/GuardLayout.tsx';

// A screen that a link opens gets the tabs below it, so that the guard can go back.
export const unstable_settings = { anchor: '(tabs)' };
