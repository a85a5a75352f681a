import type { Holiday } from '@hourwell/domain/holidays';
import { type Database, defineCollection, type Transaction } from '../../server';
import type { Place } from './lookUpPublicHolidays';

const publicHolidays = defineCollection<{ holidays: Holiday[] }>('publicHolidays');

export const holidayYearId = ({ country, region }: Place, year: number) =>
  `${country}_${region ?? ''}_${year}`;

export const findPublicHolidays = async (db: Database, place: Place, year: number) =>
  (await db.get(publicHolidays, holidayYearId(place, year)))?.holidays ?? null;

export const putPublicHolidays = (tx: Transaction, place: Place, year: number, holidays: Holiday[]) =>
  tx.put(publicHolidays, holidayYearId(place, year), { holidays });
