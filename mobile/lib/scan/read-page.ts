import { rebuildRows } from '@leeway/core/syllabus/rebuild-rows';

/** Reads a photographed page on the device. */
export async function readPage(uri: string): Promise<string> {
  // Loaded late, so that a fault in this native module costs only the scan.
  const { default: textRecognition } = await import('@react-native-ml-kit/text-recognition');
  const { blocks } = await textRecognition.recognize(uri);
  return rebuildRows(
    blocks.flatMap(({ lines }) =>
      lines.flatMap(({ text, frame }) => (frame ? { text, frame } : [])),
    ),
  );
}
