import { dimensionRefusal, type Dimensions, type DimensionValue } from '@hourwell/domain/organisation';
import type { Context } from '../../server';
import { getDimensionValue } from './dimensionRepository';

function lookUp({ db }: Context, chosen: readonly Dimensions[]) {
  const pairs = new Map(chosen.flatMap(Object.entries<string>).map((pair) => [pair.join(':'), pair]));
  return Promise.all(
    [...pairs.values()].map(async ([kind, code]) => ({
      kind,
      code,
      found: await getDimensionValue(db, kind, code),
    })),
  );
}

/** Each chosen value once, with its name. Refuses one that the organisation lacks or has closed. */
export async function requireDimensions(
  ctx: Context,
  chosen: readonly Dimensions[],
): Promise<DimensionValue[]> {
  return (await lookUp(ctx, chosen)).map(({ kind, code, found }) => {
    const isOffered =
      found?.active && found.code === code && ctx.organisation.dimensionKinds.some(({ id }) => id === kind);
    if (!isOffered) throw dimensionRefusal('unknown', { kind, code });
    return { kind, code, name: found.name };
  });
}

/** Each chosen value once, with its name, closed ones too. */
export async function describeDimensions(
  ctx: Context,
  chosen: readonly Dimensions[],
): Promise<DimensionValue[]> {
  return (await lookUp(ctx, chosen)).map(({ kind, code, found }) => ({
    kind,
    code,
    name: found?.name ?? code,
  }));
}
