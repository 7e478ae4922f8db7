import type { ReactElement } from 'react';

import { ListAndDetail } from '@/navigation/list-and-detail';

import { LevelDetail } from './level-detail';
import { LevelList } from './level-list';

export default function StockScreen(): ReactElement {
  return <ListAndDetail detailScreen="StockLevel" List={LevelList} Detail={LevelDetail} />;
}
