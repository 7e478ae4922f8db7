import { problemTexts } from '@factory-ops/domain/common/problems';

import { common, places, roles } from './common';
import { home } from './home';
import { instruments } from './instruments';
import { orders } from './orders';
import { partners } from './partners';
import { pickers } from './pickers';
import { products } from './products';
import { settings } from './settings';
import { signIn } from './sign-in';
import { stock } from './stock';
import { tests } from './tests';

export const en = {
  problems: problemTexts,
  common,
  places,
  roles,
  signIn,
  home,
  pickers,
  orders,
  partners,
  stock,
  products,
  tests,
  instruments,
  settings,
};
