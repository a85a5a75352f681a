/** Prints the distance of each trace, `{"points": [{lat, lng, t, accuracy, speed}]}`, as the server measures it. */
import { readFileSync } from 'node:fs';
import { fromWhereTyped } from '@hourwell/backend/admin/fromWhereTyped';
import { instant } from '@hourwell/domain/calendar';
import { type Fix, measureRecording, packFixes } from '@hourwell/domain/trips';
import { z } from 'zod';

const traceSchema = z.object({
  points: z.array(
    z.object({
      lat: z.number(),
      lng: z.number(),
      t: z.number(),
      accuracy: z.number().min(0),
      speed: z
        .number()
        .nullish()
        .transform((speed) => (typeof speed === 'number' && speed >= 0 ? speed : null)),
    }),
  ),
});

/** A trace has no taps on Start and Stop. It starts with the first fix that another follows within ten minutes. */
function segmentOf(points: Fix[]) {
  const times = points.map(({ t }) => t).sort((a, b) => a - b);
  const start = times.find((t, index) => (times[index + 1] ?? t) - t <= 600_000) ?? 0;
  return { start: instant(start), end: instant(times.at(-1) ?? 0) };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('usage: npm run trip-distance -- TRACE.json...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    const { points } = traceSchema.parse(
      JSON.parse(new TextDecoder().decode(readFileSync(fromWhereTyped(file)))),
    );
    const { measured } = measureRecording({
      segments: [segmentOf(points)],
      fixes: packFixes(points),
      faked: false,
    });
    console.log(JSON.stringify({ file, distanceKm: measured.distanceKm, gaps: measured.gaps }));
  } catch (error) {
    console.error(
      `${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message}`,
    );
    process.exitCode = 1;
  }
}
