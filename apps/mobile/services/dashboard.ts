import type { Dashboard } from '@factory-ops/domain/dashboard/schemas';

import type { Reading } from '@/lib/readings';

import { useRecord } from './reads';

export const useDashboard = (): Reading<Dashboard> => useRecord('/dashboard');
