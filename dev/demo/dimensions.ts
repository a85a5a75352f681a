import type { DemoFeature } from './DemoFeature';

export const dimensionsDemo: DemoFeature = {
  settings: {
    dimensionKinds: [
      { id: 'project', name: 'Project' },
      { id: 'customer', name: 'Customer' },
    ],
  },
  files: () => ({
    'dimensions.csv': `Kind;Code;Name
project;P-100;Solar park Enköping
project;P-200;Grid upgrade Uppsala North
project;P-300;Charging stations E4
project;P-400;Battery storage Västerås
project;P-900;Internal work
customer;C-10;Mälardalens Fastigheter
customer;C-20;Norrsken Logistik
customer;C-30;Sjöstadens Bostäder`,
  }),
};
