import { defineTexts } from '../../i18n/defineTexts';

export const signInTexts = defineTexts('sign-in', {
  en: {
    heading: 'Welcome to Hourwell',
    tagline: 'Your time, travel and leave, in one place.',
    company: 'Company identifier',
    companyHint: 'Your employer or payroll office has it.',
    companyMissing: 'Enter your company identifier.',
    signIn: 'Sign in',
    signOut: 'Sign out',
    handOver: 'You sign in on your organisation’s own page. Hourwell never sees your password.',
    expired: 'Your sign-in has expired. Everything you entered is kept; sign in to continue.',
    failed: 'Signing in did not go through. Check your connection and try again.',
    refusals: {
      'unknown-company': 'No company has that identifier. Check the spelling, or ask your employer.',
      'provider-unavailable': 'Your organisation’s sign-in service is not answering. Try again in a moment.',
      'not-verified': 'The sign-in could not be verified. Try again.',
      'not-employed': 'That account has no active employment in Hourwell. Contact your payroll office.',
    },
  },
  sv: {
    heading: 'Välkommen till Hourwell',
    tagline: 'Tid, resor och ledighet på ett ställe.',
    company: 'Företags-id',
    companyHint: 'Du får det av din arbetsgivare eller lönekontoret.',
    companyMissing: 'Ange ditt företags-id.',
    signIn: 'Logga in',
    signOut: 'Logga ut',
    handOver: 'Du loggar in på din organisations egen sida. Hourwell ser aldrig ditt lösenord.',
    expired: 'Din inloggning har gått ut. Allt du har angett finns kvar; logga in för att fortsätta.',
    failed: 'Inloggningen gick inte igenom. Kontrollera anslutningen och försök igen.',
    refusals: {
      'unknown-company': 'Inget företag har det id:t. Kontrollera stavningen eller fråga din arbetsgivare.',
      'provider-unavailable': 'Din organisations inloggningstjänst svarar inte. Försök igen om en stund.',
      'not-verified': 'Inloggningen kunde inte verifieras. Försök igen.',
      'not-employed': 'Kontot har ingen aktiv anställning i Hourwell. Kontakta lönekontoret.',
    },
  },
});
