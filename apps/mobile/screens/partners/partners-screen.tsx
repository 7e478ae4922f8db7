import type { ReactElement } from 'react';

import { ListAndDetail } from '@/navigation/list-and-detail';

import { PartnerDetail } from './partner-detail';
import { PartnerList } from './partner-list';

export default function PartnersScreen(): ReactElement {
  return <ListAndDetail detailScreen="Partner" List={PartnerList} Detail={PartnerDetail} />;
}
