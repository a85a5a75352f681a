import { createClient } from '@hourwell/api';
import { exchangeToken, findOrganisation } from '@hourwell/api/sign-in';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../providers/AppContext';
import type { CoreServices } from '../../services/core';
import { unlessDiskFails } from '../../store/deviceRefusal';
import { deviceShelf } from '../../store/Shelf';

const LAST_COMPANY = 'company';

/** Resolves to false when the person closed the organisation's page. */
async function signInTo(
  typedCompany: string,
  { serverUrl, transport, storage, openSignInPage, accounts }: CoreServices,
) {
  const client = createClient({ serverUrl, transport, idToken: async () => null });
  const { company, ...page } = await client.call(findOrganisation, { company: typedCompany });
  await unlessDiskFails(deviceShelf(storage).write(LAST_COMPANY, company));

  const nonce = uuid();
  // The provider must always ask who it is: a shared phone's browser may remember the last person.
  const grant = await openSignInPage({ ...page, parameters: { nonce, prompt: 'login' } });
  if (!grant) return false;
  const { customToken } = await client.call(exchangeToken, { company, nonce, ...grant });
  await accounts.signIn(customToken);
  return true;
}

/** Undefined until it is read, and empty when there is none. */
export function useLastCompany() {
  const { storage } = useServices();
  const [company, setCompany] = useState<string>();
  useEffect(() => {
    void deviceShelf(storage)
      .read<string>(LAST_COMPANY)
      .catch(() => null)
      .then((last) => setCompany(last ?? ''));
  }, [storage]);
  return company;
}

export function useSignIn() {
  const services = useServices();
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });

  function signIn(company: string) {
    if (state.busy) return;
    setState({ busy: true });
    signInTo(company, services).then(
      (signedIn) => setState({ busy: signedIn }),
      (error: unknown) => setState({ busy: false, error }),
    );
  }
  return { ...state, signIn };
}
