import { resolve } from 'node:path';

/** `npm run` moves to the project's root, but a path is meant from where the command was typed. */
export const fromWhereTyped = (path: string) => resolve(process.env.INIT_CWD ?? '', path);
