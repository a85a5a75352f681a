import { defineTexts } from '../../../i18n/defineTexts';

export const recordingTexts = defineTexts('trip-recording', {
  en: {
    title: 'Trip',
    start: 'Start trip',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop',
    hide: 'Hide the trip screen',
    state: { running: 'Recording', paused: 'Paused', idle: 'Not recording' },
    indicator: { running: 'Recording a trip', paused: 'Trip paused', halted: 'The trip needs location' },
    time: 'Time',
    allowance: 'Allowance',
    noRate: 'No rate',
    signal: { label: 'Signal', searching: 'Searching', good: 'Good', weak: 'Weak', lost: 'Lost', off: 'Off' },
    onlyWhileRunning: 'Tracking continues only while the app is allowed to run.',
    pausedNote: 'No location is collected, and nothing you drive now is counted.',
    routeToCome: 'Your route appears here as you drive.',
    why: {
      title: 'Measure your trips with location',
      message:
        'Hourwell collects your location from Start to Stop to measure the distance, also when the app is closed or not in use. Only you can see the route. Your approver sees the places and the distance.',
      confirm: 'Continue',
    },
    byHandWorks: 'You can still add trips by hand.',
    access: {
      denied: {
        title: 'Location is not allowed',
        message: 'Hourwell needs your location to measure a trip.',
        action: 'Allow location',
      },
      blocked: {
        title: 'Location is blocked',
        message: 'Allow location for Hourwell in the phone’s settings.',
        action: 'Open settings',
      },
      off: {
        title: 'Location is turned off',
        message: 'Turn on location in the phone’s settings.',
        action: 'Open settings',
      },
      approximate: {
        title: 'Location is only approximate',
        message: 'A distance can be measured only with precise location.',
        action: 'Allow precise location',
      },
      'while-in-use': {
        message: 'If the app is closed or the phone restarts, recording waits until you open Hourwell.',
        action: 'Allow location all the time',
      },
    },
    revoked: { title: 'Nothing is being recorded', message: 'The trip so far is kept.' },
    standstill: {
      title: 'Is the trip over?',
      message: 'No movement has been seen since {{time}}.',
      reminder: 'The car has stood still for ten minutes, and Hourwell is still recording.',
      stop: 'Stop the trip',
      goOn: 'Keep recording',
      channel: 'Trip reminders',
    },
    notice: { title: 'Recording a trip', text: 'Open Hourwell to pause or stop.', channel: 'Trip recording' },
  },
  sv: {
    title: 'Resa',
    start: 'Starta resa',
    pause: 'Pausa',
    resume: 'Fortsätt',
    stop: 'Stoppa',
    hide: 'Dölj resan',
    state: { running: 'Resan mäts', paused: 'Pausad', idle: 'Ingen resa mäts' },
    indicator: { running: 'Resa pågår', paused: 'Resan är pausad', halted: 'Resan behöver din plats' },
    time: 'Tid',
    allowance: 'Ersättning',
    noRate: 'Saknas',
    signal: { label: 'Signal', searching: 'Söker', good: 'Bra', weak: 'Svag', lost: 'Ingen', off: 'Av' },
    onlyWhileRunning: 'Resan mäts bara så länge appen tillåts vara igång.',
    pausedNote: 'Ingen plats samlas in, och det du kör nu räknas inte.',
    routeToCome: 'Din rutt visas här medan du kör.',
    why: {
      title: 'Mät dina resor med din plats',
      message:
        'Hourwell samlar in din plats från Starta till Stoppa för att mäta sträckan, även när appen är stängd eller inte används. Bara du ser rutten. Din attestant ser platserna och sträckan.',
      confirm: 'Fortsätt',
    },
    byHandWorks: 'Du kan fortfarande lägga till resor för hand.',
    access: {
      denied: {
        title: 'Platsåtkomst är inte tillåten',
        message: 'Hourwell behöver din plats för att mäta en resa.',
        action: 'Tillåt platsåtkomst',
      },
      blocked: {
        title: 'Platsåtkomst är blockerad',
        message: 'Tillåt platsåtkomst för Hourwell i telefonens inställningar.',
        action: 'Öppna inställningar',
      },
      off: {
        title: 'Platstjänster är avstängda',
        message: 'Slå på platstjänster i telefonens inställningar.',
        action: 'Öppna inställningar',
      },
      approximate: {
        title: 'Platsen är bara ungefärlig',
        message: 'En sträcka kan bara mätas med exakt plats.',
        action: 'Tillåt exakt plats',
      },
      'while-in-use': {
        message: 'Om appen stängs eller telefonen startas om väntar mätningen tills du öppnar Hourwell.',
        action: 'Tillåt alltid platsåtkomst',
      },
    },
    revoked: { title: 'Ingenting mäts just nu', message: 'Resan hittills är sparad.' },
    standstill: {
      title: 'Är resan slut?',
      message: 'Ingen rörelse har märkts sedan {{time}}.',
      reminder: 'Bilen har stått still i tio minuter, och Hourwell mäter fortfarande.',
      stop: 'Stoppa resan',
      goOn: 'Fortsätt mäta',
      channel: 'Påminnelser om resor',
    },
    notice: {
      title: 'Resa pågår',
      text: 'Öppna Hourwell för att pausa eller stoppa.',
      channel: 'Mätning av resor',
    },
  },
});
