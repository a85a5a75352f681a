import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { CardsScreen } from './CardsScreen';
import { cardTexts } from './cardTexts';
import { CardTransactionScreen } from './CardTransactionScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Cards: undefined;
      /** `claimId` is the claim that it was opened from, and so is linked to. */
      CardTransaction: { id: string; claimId?: string };
    }
  }
}

export const cardsFeature: Feature = {
  texts: [cardTexts],
  screens: [
    defineScreen('Cards', CardsScreen, cardTexts, 'title'),
    defineScreen('CardTransaction', CardTransactionScreen, cardTexts, 'transaction'),
  ],
};
