export { inAppNotifier as deviceNotifier } from './in-app-notifier';
