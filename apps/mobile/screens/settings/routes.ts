import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsScreens: ScreenTable = {
  Settings: { path: 'settings', needs: 'company.read', load: () => import('./settings-screen') },
};
