import { View } from 'react-native';
import { LoadError } from '../../components/Loaded';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { useServices } from '../../providers/AppContext';
import { Card, KeyValue, makeStyles, Screen, SkeletonList } from '../../ui';
import { payslipTexts } from './texts';
import { useOpenedPayslip } from './useOpenedPayslip';

export function PayslipScreen({ route }: ScreenProps<'Payslip'>) {
  const t = useTexts(payslipTexts);
  const format = useFormat();
  const styles = useStyles();
  const { PdfView } = useServices();
  const { opened, onUnreadable, ...query } = useOpenedPayslip(route.params);

  if (!opened) {
    return (
      <Screen width="narrow">
        {query.error ? <LoadError query={query} /> : <SkeletonList count={1} shape="picture" />}
      </Screen>
    );
  }
  return (
    <Screen scroll={false} width="narrow" gap="sm">
      <Card gap="xs">
        <KeyValue label={t('payDate')} value={format.day(opened.payslip.payDate)} />
        <KeyValue label={t('net')} value={format.money(opened.payslip.net)} total />
      </Card>
      <View style={styles.document}>
        <PdfView uri={opened.uri} onError={onUnreadable} />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  document: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.recess,
  },
}));
