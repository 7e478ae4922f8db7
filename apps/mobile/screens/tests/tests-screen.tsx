import type { ReactElement } from 'react';

import { ListAndDetail } from '@/navigation/list-and-detail';

import { TestDetail } from './test-detail';
import { TestList } from './test-list';

export default function TestsScreen(): ReactElement {
  return <ListAndDetail detailScreen="Test" List={TestList} Detail={TestDetail} />;
}
