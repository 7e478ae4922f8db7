import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    Home: undefined;
    More: undefined;
  }
}

export const homeScreens: ScreenTable = {
  Home: { path: 'home', needs: 'dashboard.read', load: () => import('./home-screen') },
  More: { path: 'more', needs: 'dashboard.read', load: () => import('./more-screen') },
};
