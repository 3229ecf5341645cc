import { createReadStream } from 'node:fs';
import { text as readText } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { type ExtractRequest, extractRequestSchema } from '../core/api/contract';
import { LIMITS } from '../core/limits';
import { extractItems } from '../core/syllabus/extract-items';

const PROBLEMS: Record<string, string> = {
  text: `the text is longer than ${LIMITS.scanCharacters} characters`,
  today: '--today must be a date such as 2027-01-06',
  locale: '--locale must be a language tag such as en-US',
};

async function readRequest(): Promise<ExtractRequest> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      // Swedish writes dates as YYYY-MM-DD.
      today: { type: 'string', default: new Date().toLocaleDateString('sv') },
      locale: { type: 'string', default: new Intl.DateTimeFormat().resolvedOptions().locale },
    },
  });
  const [path, ...others] = positionals;
  if (others.length > 0) throw new Error('give one file, or the text on standard input');
  const text = await readText(path === undefined ? process.stdin : createReadStream(path));
  const request = extractRequestSchema.safeParse({ ...values, text });
  if (!request.success) throw new Error(PROBLEMS[String(request.error.issues[0]?.path[0])]);
  return request.data;
}

try {
  console.log(JSON.stringify({ items: extractItems(await readRequest()) }));
} catch (error) {
  const [cause] = (error instanceof Error ? error.message : String(error)).split('\n');
  console.error(`extract: ${cause}`);
  process.exitCode = 1;
}
