import { defineTexts } from '../../i18n/defineTexts';

export const colleagueTexts = defineTexts('colleagues', {
  en: {
    title: 'Colleagues',
    search: 'Search by name',
    filter: 'Status',
    all: 'All',
    statuses: {
      at_work: 'At work',
      sick: 'Off sick',
      vacation: 'On vacation',
      other_absence: 'Other absence',
    },
    until: 'Until {{date}}',
    empty: {
      title: 'Nobody is at work or away',
      message: 'Colleagues who are simply off duty are not listed.',
      action: 'Check again',
    },
    noMatch: { title: 'No colleague found', action: 'Show everyone' },
  },
  sv: {
    title: 'Kollegor',
    search: 'Sök på namn',
    filter: 'Status',
    all: 'Alla',
    statuses: {
      at_work: 'På jobbet',
      sick: 'Sjuka',
      vacation: 'På semester',
      other_absence: 'Annan frånvaro',
    },
    until: 'Till och med {{date}}',
    empty: {
      title: 'Ingen är på jobbet eller frånvarande',
      message: 'Kollegor som inte har arbetstid just nu visas inte.',
      action: 'Uppdatera',
    },
    noMatch: { title: 'Ingen kollega hittades', action: 'Visa alla' },
  },
});
