import type { SyllabusItem } from '@leeway/core/api/contract';
import { LIMITS } from '@leeway/core/limits';
import type { Day } from '@leeway/core/time/days';
import { useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { RequestProgress } from '@/components/ui/waiting';
import { useAccount } from '@/contexts/account-context';
import { useRequest } from '@/hooks/use-request';
import { DEVICE_LOCALE } from '@/lib/format/locale';
import { scanPages, UnreadablePage } from '@/lib/scan/scan-pages';
import { PageCamera } from './page-camera';
import { PageThumbnails } from './page-thumbnails';

type Hitch = 'noCamera' | 'noLibrary' | 'tooManyPages' | 'unreadable' | 'nothingFound';

/** The scan's first half: gather up to five pages, read them, and ask the server what they list. */
export function PageGatherer({
  today,
  onFound,
}: {
  today: Day;
  onFound: (items: SyllabusItem[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const [, askForCamera] = useCameraPermissions();
  const [pages, setPages] = useState<string[]>([]);
  const [shooting, setShooting] = useState(false);
  const [hitch, setHitch] = useState<Hitch>();
  const [unreadable, setUnreadable] = useState<string>();
  const request = useRequest({ offline: t('scan.offline'), 'too-large': t('scan.tooLong') });
  const room = LIMITS.scanPages - pages.length;

  const backToPages = (uris: string[], why?: Hitch): void => {
    setShooting(false);
    setPages([...new Set([...pages, ...uris.slice(0, room)])]);
    setHitch(uris.length > room ? 'tooManyPages' : why);
  };
  const noCamera = (): void => backToPages([], 'noCamera');
  const openCamera = (): void =>
    void askForCamera().then(({ granted }) => (granted ? setShooting(true) : noCamera()), noCamera);
  const openLibrary = (): void =>
    void launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: room,
    }).then(
      ({ assets }) => backToPages(assets?.map(({ uri }) => uri) ?? []),
      () => setHitch('noLibrary'),
    );
  const read = (): void =>
    request.run(async () => {
      setHitch(undefined);
      await scanPages(pages, { today, locale: DEVICE_LOCALE }, backend).then(
        (items) => (items.length > 0 ? onFound(items) : setHitch('nothingFound')),
        (error: unknown) => {
          if (!(error instanceof UnreadablePage)) throw error;
          setUnreadable(error.uri);
          setHitch('unreadable');
        },
      );
    });

  if (shooting) {
    return (
      <Page fixed leave="back" title={t('scan.title')}>
        <PageCamera
          onPhoto={(uri) => backToPages([uri])}
          onFailure={noCamera}
          onCancel={() => backToPages([])}
        />
      </Page>
    );
  }
  const footer = (
    <>
      {hitch && <Notice problem text={t(`scan.${hitch}`, { count: LIMITS.scanPages })} />}
      <RequestProgress request={request} text={t('scan.reading')} />
      {pages.length > 0 && (
        <Button
          look="filled"
          disabled={request.busy}
          label={t('scan.read', { count: pages.length })}
          onPress={read}
        />
      )}
    </>
  );
  return (
    <Page leave="back" title={t('scan.title')} footer={footer}>
      <StyledText tone="quiet">{t('scan.intro', { count: LIMITS.scanPages })}</StyledText>
      <Stack>
        <Button
          icon="camera-outline"
          disabled={room === 0}
          label={t('scan.camera')}
          onPress={openCamera}
        />
        <Button
          icon="images-outline"
          disabled={room === 0}
          label={t('scan.library')}
          onPress={openLibrary}
        />
      </Stack>
      <PageThumbnails
        pages={pages}
        unreadable={unreadable}
        onRemove={(uri) => setPages(pages.filter((page) => page !== uri))}
      />
    </Page>
  );
}
