import { registerRootComponent } from 'expo';

import { App } from '@/providers/app';

registerRootComponent(App);
