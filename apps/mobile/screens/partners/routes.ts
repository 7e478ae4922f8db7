import type { ScreenEntry, ScreenTable } from '@/navigation/types';
import type { PartnerFilters } from '@/services/partners';

declare module '@/navigation/types' {
  interface ScreenParams {
    Partners: PartnerFilters | undefined;
    Partner: { id: string };
    PartnerForm: { id?: string } | undefined;
  }
}

const load: ScreenEntry['load'] = () => import('./partners-screen');

export const partnerScreens: ScreenTable = {
  Partners: { path: 'partners', needs: 'partners.read', load },
  Partner: { path: 'partners/:id', needs: 'partners.read', load },
  PartnerForm: {
    path: 'partners/form',
    needs: 'partners.manage',
    load: () => import('./partner-form-screen'),
  },
};
