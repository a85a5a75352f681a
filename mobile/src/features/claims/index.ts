import type { Expense, HomeAmount } from '@hourwell/domain/claims';
import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { ClaimDetailScreen } from './ClaimDetailScreen';
import { ClaimReviewScreen } from './ClaimReviewScreen';
import { ClaimsScreen } from './ClaimsScreen';
import { ClaimTaskView } from './ClaimTaskView';
import { claimTexts } from './claimTexts';
import { ExpenseDetailScreen } from './expense/ExpenseDetailScreen';
import { ExpenseScreen } from './expense/ExpenseScreen';
import { expenseTexts } from './expense/expenseTexts';
import type { ExpenseSource } from './expense/expenseValues';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Claims: undefined;
      ClaimDetail: { id: string };
      ClaimReview: { id: string };
      /** `attachedReceiptId` is how the camera and the inbox hand a receipt back to the open form. */
      Expense: ExpenseSource & { attachedReceiptId?: string };
      ExpenseDetail: { expense: Expense; home: HomeAmount | null };
    }
  }
}

export const claimsFeature: Feature = {
  texts: [claimTexts, expenseTexts],
  screens: [
    defineScreen('Claims', ClaimsScreen, claimTexts, 'title'),
    defineScreen('ClaimDetail', ClaimDetailScreen, claimTexts, 'claim'),
    defineScreen('ClaimReview', ClaimReviewScreen, claimTexts, 'review.title'),
    defineScreen('Expense', ExpenseScreen, expenseTexts, 'title'),
    defineScreen('ExpenseDetail', ExpenseDetailScreen, expenseTexts, 'title'),
  ],
  taskViews: { approve_claim: ClaimTaskView },
};
