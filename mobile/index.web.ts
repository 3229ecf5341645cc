import { registerRootComponent } from 'expo';
import '@/locales/start-i18n';
import { Root } from '@/app/root';

// While the bundle's top level is on the stack, any stack trace makes V8 parse the whole file again.
queueMicrotask(() => registerRootComponent(Root));
