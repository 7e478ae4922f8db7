import type { ScreenTable } from '@/navigation/types';
import type { TestFilters, TestSubject } from '@/services/tests';

declare module '@/navigation/types' {
  interface ScreenParams {
    Tests: TestFilters | undefined;
    Test: { id: string };
    TestForm: TestSubject | undefined;
  }
}

const load: NonNullable<ScreenTable['Tests']>['load'] = () => import('./tests-screen');

export const testScreens: ScreenTable = {
  Tests: { path: 'tests', needs: 'tests.read', load },
  Test: { path: 'tests/:id', needs: 'tests.readOfOrder', load },
  TestForm: { path: 'tests/form', needs: 'tests.record', load: () => import('./test-form-screen') },
};
