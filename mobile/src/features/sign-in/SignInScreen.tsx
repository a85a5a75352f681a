import { CallFailure } from '@hourwell/api';
import { Refusal } from '@hourwell/domain/refusal';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useErrorText } from '../../i18n/useErrorText';
import { useTexts } from '../../i18n/useTexts';
import { Banner, Button, Card, FormTextField, Logo, Screen, Stack, Text, useZodForm } from '../../ui';
import { signInTexts } from './signInTexts';
import { useLastCompany, useSignIn } from './useSignIn';

/** The field shows only with the last identifier in it, so that this never lands in what is being typed. */
export function SignInScreen({ expired }: { expired: boolean }) {
  const lastCompany = useLastCompany();
  return lastCompany === undefined ? <Screen /> : <SignInForm expired={expired} lastCompany={lastCompany} />;
}

function SignInForm({ expired, lastCompany }: { expired: boolean; lastCompany: string }) {
  const t = useTexts(signInTexts);
  const errorText = useErrorText();
  const { busy, error, signIn } = useSignIn();
  const form = useZodForm(z.object({ company: z.string().trim().min(1, t('companyMissing')) }), {
    company: lastCompany,
  });
  const submit = form.submit(({ company }) => signIn(company));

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
            control={form.control}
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
