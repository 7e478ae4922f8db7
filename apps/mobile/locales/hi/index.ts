// The Hindi text is machine-translated.
import { common, commonProblems, places, roles } from './common';
import { home } from './home';
import { instruments } from './instruments';
import { orderProblems, orders } from './orders';
import { partners } from './partners';
import { pickers } from './pickers';
import { productProblems, products } from './products';
import { settings } from './settings';
import { signIn, signInProblems } from './sign-in';
import { stock, stockProblems } from './stock';
import { tests, testProblems } from './tests';

const problems = {
  ...commonProblems,
  ...signInProblems,
  ...orderProblems,
  ...stockProblems,
  ...productProblems,
  ...testProblems,
};

export const hi = {
  problems,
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
