import type { DatabaseProblem } from '../shared/db';
import { createId } from '../shared/lib';
import type { Services } from '../shared/ports';
import { strings } from '../shared/strings';
import { Button, Notice, OverlayHost, runAction, Screen } from '../shared/ui';
import type { Runtime } from './runtime';

async function shareDatabaseFile({ files, databaseFile, shareSheet }: Services): Promise<void> {
  const directory = `${files.cacheDirectory}/${createId()}`;
  await files.makeDirectory(directory);
  const paths = await databaseFile.copyTo(directory);
  await shareSheet.share(
    '',
    paths.map((path) => ({ path, mimeType: 'application/octet-stream' })),
  );
}

interface DatabaseProblemScreenProps {
  runtime: Runtime;
  problem: DatabaseProblem;
  onRetry(): void;
}

export function DatabaseProblemScreen({ runtime, problem, onRetry }: DatabaseProblemScreenProps) {
  return (
    <OverlayHost system={runtime.services.system}>
      <Screen>
        <Notice icon="alert" {...strings.startup[problem]}>
          <Button
            label={strings.startup.shareFile}
            onPress={() => runAction(runtime, shareDatabaseFile(runtime.services))}
          />
          <Button label={strings.common.retry} onPress={onRetry} />
        </Notice>
      </Screen>
    </OverlayHost>
  );
}
