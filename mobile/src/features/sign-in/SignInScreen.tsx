import { CallFailure } from '@hourwell/api';
import { Refusal } from '@hourwell/domain/refusal';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useErrorText } from '../../i18n/useErrorText';
import { useTexts } from '../../i18n/useTexts';
import { Banner, Button, Card, FormTextField, Logo, Screen, Stack, Text, useZodForm } from '../../ui';
import { signInTexts } from './signInTexts';
import { useSignIn } from './useSignIn';

export function SignInScreen({ expired }: { expired: boolean }) {
  const t = useTexts(signInTexts);
  const errorText = useErrorText();
  const { busy, error, lastCompany, signIn } = useSignIn();
  const form = useZodForm(z.object({ company: z.string().trim().min(1, t('companyMissing')) }), {
    company: '',
  });
  const { control, getValues, setValue } = form;
  const submit = form.submit(({ company }) => signIn(company));

  useEffect(() => {
    if (lastCompany && !getValues('company')) setValue('company', lastCompany);
  }, [lastCompany, getValues, setValue]);

  return (
    <Screen safeTop centered>
      <Stack gap="lg" style={styles.column}>
        <Stack align="center" gap="md">
          <Logo />
          <Stack gap="xs">
            <Text variant="title" role="heading" align="center">
              {t('heading')}
            </Text>
            <Text color="muted" align="center">
              {t('tagline')}
            </Text>
          </Stack>
        </Stack>
        <Card gap="md">
          {error ? (
            <Banner
              tone="danger"
              message={
                error instanceof Refusal || error instanceof CallFailure ? errorText(error) : t('failed')
              }
            />
          ) : (
            expired && <Banner message={t('expired')} />
          )}
          <FormTextField
            control={control}
            name="company"
            label={t('company')}
            hint={t('companyHint')}
            maxLength={100}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <Button label={t('signIn')} loading={busy} onPress={submit} />
        </Card>
        <Text variant="small" color="muted" align="center">
          {t('handOver')}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { width: '100%', maxWidth: 420, alignSelf: 'center' } });
