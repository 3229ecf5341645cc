import { rebuildRows } from '@leeway/core/syllabus/rebuild-rows';
import { ImageManipulator } from 'expo-image-manipulator';

/** Reads a photographed page on the device. */
export async function readPage(uri: string): Promise<string> {
  // Loaded late, so that a fault in this native module costs only the scan.
  const { default: textRecognition } = await import('@react-native-ml-kit/text-recognition');
  // An iPhone stores a portrait photo sideways, and ML Kit's frames would follow the stored pixels.
  const upright = await (await ImageManipulator.manipulate(uri).renderAsync()).saveAsync();
  const { blocks } = await textRecognition.recognize(upright.uri);
  return rebuildRows(
    blocks.flatMap(({ lines }) =>
      lines.flatMap(({ text, frame }) => (frame ? { text, frame } : [])),
    ),
  );
}
