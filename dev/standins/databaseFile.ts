import type { DatabaseFile } from '../../src/shared/ports';
import { useSimulator } from '../simulator';
import { writeBlob } from './fileSystem';
import type { WorkerMethods } from './sqliteWorker';

interface WorkerReply {
  id: number;
  result?: unknown;
  error?: string;
}

export function createDatabaseFile(): DatabaseFile {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  const replyHandlers = new Map<number, (reply: WorkerReply) => void>();
  let nextId = 0;
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
    replyHandlers.get(data.id)?.(data);
    replyHandlers.delete(data.id);
  };

  async function callWorker<Method extends keyof WorkerMethods>(
    method: Method,
    ...parameters: Parameters<WorkerMethods[Method]>
  ) {
    const id = nextId++;
    worker.postMessage({ id, method, parameters });
    const reply = await new Promise<WorkerReply>((resolve) => replyHandlers.set(id, resolve));
    if (reply.error) throw new Error(reply.error);
    return reply.result as Awaited<ReturnType<WorkerMethods[Method]>>;
  }

  return {
    async open() {
      await callWorker('open');
      return {
        async execute(sql, parameters) {
          if (sql === 'COMMIT' && useSimulator.getState().isDiskFull) {
            throw new Error('SQLITE_FULL: database or disk is full');
          }
          return callWorker('execute', sql, parameters);
        },
        close: async () => await callWorker('close'),
      };
    },
    // The pool reports a size only by reading the whole file, and it never truncates one.
    getSize: async () => null,
    async copyTo(directory) {
      const exportedFiles = await callWorker('exportFiles');
      for (const { name, bytes } of exportedFiles) {
        await writeBlob(directory + name, new Blob([bytes.slice()]));
      }
      return exportedFiles.map(({ name }) => directory + name);
    },
  };
}
