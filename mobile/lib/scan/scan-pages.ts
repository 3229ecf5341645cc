import type { ExtractRequest, SyllabusItem } from '@leeway/core/api/contract';
import { LIMITS } from '@leeway/core/limits';
import type { Backend } from '@/lib/api/backend';
import { RequestFailure } from '@/lib/api/request-failure';
import { readPage } from './read-page';

/** A dark or blurred photo reads as stray marks, with hardly a word among them. */
const FEWEST_WORDS = 2;

export class UnreadablePage extends Error {
  constructor(readonly uri: string) {
    super('The page could not be read');
  }
}

/** Only text leaves the device; the photos never do. */
export async function scanPages(
  uris: readonly string[],
  student: Omit<ExtractRequest, 'text'>,
  backend: Backend,
): Promise<SyllabusItem[]> {
  const pages: string[] = [];
  for (const uri of uris) {
    const page = await readPage(uri).catch((error: unknown) => {
      throw error instanceof RequestFailure ? error : new UnreadablePage(uri);
    });
    if ((page.match(/[a-z]{4,}/gi)?.length ?? 0) < FEWEST_WORDS) throw new UnreadablePage(uri);
    pages.push(page);
  }
  const text = pages.join('\n');
  if (text.length > LIMITS.scanCharacters) throw new RequestFailure('too-large');
  return (await backend.extract({ ...student, text })).items;
}
