import { commonTexts } from '../../i18n/commonTexts';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { useToday } from '../../providers/SessionContext';
import {
  Button,
  Card,
  FormDateField,
  FormTextField,
  Screen,
  SideBySide,
  Stack,
  Text,
  useToast,
} from '../../ui';
import { punchTexts } from './punchTexts';
import { usePunchTimeForm } from './usePunchTimeForm';

export function PunchTimeScreen({ navigation, route }: ScreenProps<'PunchTime'>) {
  const t = useTexts(punchTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const toast = useToast();
  const { form, type, state, save } = usePunchTimeForm(route.params.refusedId, () => {
    toast(t('time.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      width="narrow"
      footer={<Button label={common('save')} loading={form.formState.isSubmitting} onPress={save} />}
    >
      <Card gap="md">
        <Stack gap="xs">
          <Text variant="heading" role="heading">
            {t(`time.${type}`)}
          </Text>
          {state && (
            <Text color="muted">{t(`punchedAt.${state.type}`, { time: format.dayAndTime(state.at) })}</Text>
          )}
        </Stack>
        <SideBySide>
          <FormDateField control={form.control} name="date" label={t('time.date')} max={useToday()} />
          <FormTextField
            control={form.control}
            name="time"
            kind="time"
            label={t('time.time')}
            hint={t('time.example')}
          />
        </SideBySide>
      </Card>
    </Screen>
  );
}
