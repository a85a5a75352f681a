import { getClaim, submitClaim } from '@hourwell/api/claims';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import { useWrite } from '../../data/useWrite';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { Banner, Button, Card, Divider, useToast } from '../../ui';
import { ClaimFigures } from './ClaimFigures';
import { ClaimHeadline } from './ClaimHeadline';
import { claimTexts } from './claimTexts';
import { ClaimWarnings } from './ClaimWarnings';
import { RatesUsed } from './RatesUsed';

export function ClaimReviewScreen({ navigation, route }: ScreenProps<'ClaimReview'>) {
  const t = useTexts(claimTexts);
  const toast = useToast();
  const { id } = route.params;
  const query = useRead(getClaim, { id });
  const submission = useWrite(submitClaim, {
    onSuccess() {
      toast(t('review.submitted'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <ReadScreen
      query={query}
      width="narrow"
      // It can be pressed also when something blocks: the server then says what, as things stand now.
      footer={({ totals, allowed }) => (
        <Button
          variant={allowed.submit ? 'filled' : 'outlined'}
          icon="send"
          label={t('review.submit')}
          loading={submission.isPending}
          onPress={() => submission.mutate({ id, reviewedTotal: totals.total })}
        />
      )}
    >
      {(view) => (
        <>
          <Card>
            <ClaimHeadline claim={view.claim} />
            <Divider />
            <ClaimFigures totals={view.totals} itemised />
          </Card>
          <ClaimWarnings statement={view} />
          <RatesUsed statement={view} />
          {view.allowed.submit && (
            <Banner tone="success" title={t('review.ready')} message={t('review.readyMessage')} />
          )}
        </>
      )}
    </ReadScreen>
  );
}
