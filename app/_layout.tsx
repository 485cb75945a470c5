export { RootStack as default } from '../src/components/shell/RootStack';

export const unstable_settings = { anchor: '(tabs)' };
