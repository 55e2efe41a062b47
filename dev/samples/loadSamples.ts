import { getAbsolutePath, type Attachment } from '../../src/entities/message';
import { createChangeBus } from '../../src/shared/context';
import { openDatabase } from '../../src/shared/db';
import type { Services } from '../../src/shared/ports';
import { writeBlob } from '../standins/fileSystem';
import { drawPhoto } from './drawPhoto';
import { generateNotes, type GeneratorOptions } from './generateNotes';
import { addShowcaseNotes } from './showcase';

const REQUEST_KEY = 'jotback-sample-request';

type SampleRequest = 'showcase' | GeneratorOptions;

/** Reloads the page, so that the samples are written before the app opens the database. */
export function requestSamples(request: SampleRequest): void {
  sessionStorage.setItem(REQUEST_KEY, JSON.stringify(request));
  location.reload();
}

export async function loadRequestedSamples(
  services: Services,
  showStatus: (message: string) => void,
): Promise<void> {
  const request = JSON.parse(sessionStorage.getItem(REQUEST_KEY) ?? 'null') as SampleRequest | null;
  if (!request) return;
  sessionStorage.removeItem(REQUEST_KEY);

  const photo = await drawPhoto('photo.jpg', '#9CCBEA', '#3F7046');
  async function writePhoto({ path, thumbnailPath }: Attachment) {
    await writeBlob(getAbsolutePath(services.files, path), photo);
    if (thumbnailPath) await writeBlob(getAbsolutePath(services.files, thumbnailPath), photo);
    return photo.size;
  }

  const database = await openDatabase(services.databaseFile, services.keyValueStore);
  try {
    if (request === 'showcase') {
      await addShowcaseNotes({
        ...services,
        database,
        changes: createChangeBus(),
        logError: console.warn,
      });
    } else {
      const onProgress = (noteCount: number) =>
        showStatus(`Writing sample notes: ${noteCount} of ${request.noteCount}`);
      await generateNotes(database, services.clock.now(), request, { writePhoto, onProgress });
    }
  } finally {
    await database.close();
  }
}
