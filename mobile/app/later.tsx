import {
  type ComponentProps,
  type ComponentType,
  createElement,
  type ReactNode,
  useEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { type ProFeature, ProOnly } from '@/components/billing/paywall';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { SplashMessage } from '@/components/ui/splash-message';
import { Waiting } from '@/components/ui/waiting';
import type * as LaterScreens from './later-screens';

type Screens = typeof LaterScreens;

const chunk = createStore<{ screens?: Screens; failed?: boolean }>(() => ({}));

/** Fetches the rest of the app. A browser that then goes offline still has every screen. */
export function loadLaterScreens(): void {
  import('./later-screens').then(
    (screens) => chunk.setState({ screens, failed: false }),
    (error: unknown) => {
      console.warn('The later screens could not be loaded', error);
      chunk.setState({ failed: true });
    },
  );
}

function NotLoadedYet(): ReactNode {
  const { t } = useTranslation();
  const failed = useStore(chunk, (state) => state.failed);
  useEffect(loadLaterScreens, []);
  if (!failed)
    return (
      <SplashMessage>
        <Waiting />
      </SplashMessage>
    );
  return (
    <Page leave="back" title={t('app.name')}>
      <Notice problem text={t('failure.offline')}>
        <Button look="outlined" label={t('common.tryAgain')} onPress={loadLaterScreens} />
      </Notice>
    </Page>
  );
}

/** A screen from the later chunk. With `proFeature`, the paywall stands in for it on the free plan. */
export function later<Name extends keyof Screens>(
  name: Name,
  proFeature?: ProFeature,
): ComponentType<ComponentProps<Screens[Name]>> {
  return function LaterScreen(props) {
    const screens = useStore(chunk, (state) => state.screens);
    if (!screens) return <NotLoadedYet />;
    const screen = createElement(screens[name] as ComponentType<object>, props as object);
    return proFeature ? <ProOnly feature={proFeature}>{screen}</ProOnly> : screen;
  };
}
