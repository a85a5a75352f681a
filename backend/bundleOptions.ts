import type { BuildOptions } from 'esbuild';

/** Bundles the workspaces' own code, which a deploy would not bring along. Libraries stay dependencies. */
export const bundleOptions = (entry: string, outdir: string) =>
  ({
    entryPoints: { index: entry },
    outdir,
    bundle: true,
    // What is imported lazily, such as the receipt reader, gets a file that only its function loads.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    plugins: [
      {
        name: 'libraries',
        setup: (build) =>
          build.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
            kind === 'entry-point' || path.startsWith('@hourwell/') ? null : { external: true },
          ),
      },
    ],
  }) satisfies BuildOptions;
