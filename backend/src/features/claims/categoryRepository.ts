import { merchantWords } from '@hourwell/domain/cards';
import { type Database, defineCollection, type Transaction } from '../../server';

const choices = defineCollection<{ userId: string; category: string }>('merchantCategories');

/** The merchant's whole name, and then its first word, which is usually the chain's. */
function idsOf(userId: string, merchant: string) {
  const words = merchantWords(merchant);
  const names = new Set([words.join('-'), words[0] ?? ''].filter(Boolean));
  return [...names].map((name) => `${userId}:${[...name].slice(0, 60).join('')}`);
}

export function rememberCategory(tx: Transaction, userId: string, merchant: string, category: string) {
  for (const id of idsOf(userId, merchant)) tx.put(choices, id, { userId, category });
}

/** The category that this person last chose for the merchant. */
export const findUsualCategory = async (db: Database, userId: string, merchant: string) =>
  (await db.getMany(choices, idsOf(userId, merchant)))[0]?.category ?? null;
