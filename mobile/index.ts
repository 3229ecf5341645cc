import { registerRootComponent } from 'expo';

import '@/locales/start-i18n';
import { Root } from '@/app/root';

registerRootComponent(Root);
