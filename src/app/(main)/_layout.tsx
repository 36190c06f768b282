export { MainLayout as default } from '@/features/shell/MainLayout';

/** A link to an inner screen has the drawer beneath it. */
export const unstable_settings = { anchor: '(drawer)' };
