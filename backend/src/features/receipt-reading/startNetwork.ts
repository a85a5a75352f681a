import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { GreyImage } from './GreyImage';

/** Runs a neural network on images of one size and gives its output for each. One run at a time. */
export type Network = (images: readonly [GreyImage, ...GreyImage[]]) => Promise<Float32Array>;

// The thread's program is text, so that it needs no file of its own beside the bundled functions.
const PROGRAM = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { InferenceSession, Tensor } = require(workerData.runtime);
  const session = InferenceSession.create(workerData.file, workerData.options);
  parentPort.on('message', async ({ planes, shape }) => {
    const [output] = Object.values(await (await session).run({ x: new Tensor(planes, shape) }));
    parentPort.postMessage(output.data);
  });
`;

/** The networks take three colour planes, with levels from -1 to 1. */
function planesOf(images: readonly GreyImage[], size: number) {
  const planes = new Float32Array(images.length * 3 * size);
  images.forEach(({ pixels }, index) => {
    const start = index * 3 * size;
    for (let at = 0; at < size; at++) planes[start + at] = (pixels[at] ?? 0) / 127.5 - 1;
    planes.copyWithin(start + size, start, start + size);
    planes.copyWithin(start + 2 * size, start, start + size);
  });
  return planes;
}

/** ONNX Runtime blocks the thread that calls it, so each network gets a thread of its own. */
export function startNetwork(file: string, threads: number): Network {
  // The runtime reads this as it loads, and would otherwise report its use to its vendor.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const workerData = {
    runtime: createRequire(import.meta.url).resolve('onnxruntime-node'),
    file,
    options: {
      intraOpNumThreads: threads,
      // Every input has another size, so planned memory would never be used again.
      enableMemPattern: false,
      // An idle network must leave the processors to the one that runs next.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
      logSeverityLevel: 3,
    },
  };
  let running: Worker | null = null;

  function start(): Worker {
    const worker = new Worker(PROGRAM, { eval: true, workerData, execArgv: [] });
    // The run that waits for this thread is rejected with the error; the next one gets a new thread.
    worker.on('error', () => (running = null)).unref();
    return worker;
  }
  running = start();

  return async (images) => {
    const { width, height } = images[0];
    const planes = planesOf(images, width * height);
    const worker = (running ??= start());
    worker.ref();
    worker.postMessage({ planes, shape: [images.length, 3, height, width] }, [planes.buffer]);
    const [output] = await once(worker, 'message').finally(() => worker.unref());
    return output as Float32Array;
  };
}
