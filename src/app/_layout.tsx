export { RootStack as default } from '@/features/navigation/root-stack';

// A deep link opens above the tabs, so that there is always a screen to go back to.
export const unstable_settings = { anchor: '(tabs)' };
