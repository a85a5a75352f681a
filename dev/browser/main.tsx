import { App } from '@hourwell/mobile/App';
import { features } from '@hourwell/mobile/src/features';
import type { DeviceServices } from '@hourwell/mobile/src/services/DeviceServices';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { CorePanel, coreStandIns } from '../stand-ins/core';
import { crashStandIns } from '../stand-ins/crashes';
import { NotificationPanel, notificationStandIns } from '../stand-ins/notifications';
import { payslipStandIns } from '../stand-ins/payslips';
import { ReceiptPanel, receiptStandIns } from '../stand-ins/receipts';
import { TripPanel, tripStandIns } from '../stand-ins/trips';
import { uiStandIns } from '../stand-ins/ui';
import { followTextSize } from './followTextSize';
import { languageKey } from './languageKey';
import { ScreenPanel } from './panel/ScreenPanel';

// As on a phone, where it is the default, the tabs behind the open one are not drawn.
enableScreens();
followTextSize();

const services: DeviceServices = {
  ...coreStandIns(),
  ...uiStandIns(),
  ...crashStandIns(),
  ...notificationStandIns(),
  ...payslipStandIns(),
  ...receiptStandIns(),
  ...tripStandIns(),
};

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} features={[...features, languageKey]} />,
);

// In a frame, the controls stand beside it. With the window to itself, the app shows them on F2.
const framed = window.parent !== window;
const panel = window.parent.document.getElementById('panel') as HTMLElement;
const controls = panel.ownerDocument.createElement('div');
panel.replaceChildren(controls);
createRoot(controls).render(
  <>
    {framed && <ScreenPanel />}
    <CorePanel />
    <TripPanel />
    <ReceiptPanel />
    <NotificationPanel />
  </>,
);
if (!framed)
  window.addEventListener('keydown', ({ key }) => key === 'F2' && panel.toggleAttribute('hidden'), true);
