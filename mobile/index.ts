import { registerRootComponent } from 'expo';
import 'intl-pluralrules';
import '@/locales/start-i18n';
import { Root } from '@/app/root';

registerRootComponent(Root);
