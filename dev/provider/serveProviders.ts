import { openDatabase } from '@hourwell/backend/database/openDatabase';
import { getOrganisation } from '@hourwell/backend/features/organisation/organisationRepository';
import { listActivePeople } from '@hourwell/backend/features/people/peopleRepository';
import express, { type RequestHandler, Router } from 'express';
import { emulatorServices } from '../functions/emulatorServices';
import type { Stack } from '../stack/Stack';
import { createProvider } from './createProvider';
import { PASSWORD } from './password';
import { signInPage } from './signInPage';

function providerFor(company: string, stack: Stack) {
  const provider = createProvider(company, stack);
  const db = openDatabase(emulatorServices(stack).documents, company);

  async function page(refusedEmail: string | null) {
    const [organisation, people] = await Promise.all([getOrganisation(db), listActivePeople(db)]);
    return signInPage(organisation?.name ?? company, people, refusedEmail);
  }

  return Router()
    .get('/login/:uid', async (_, response) => response.send(await page(null)))
    .post('/login/:uid', express.urlencoded(), async (request, response) => {
      const accountId = String(request.body.email).trim().toLowerCase();
      if (request.body.password !== PASSWORD) return response.status(401).send(await page(accountId));
      const { params } = await provider.interactionDetails(request, response);
      const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
      grant.addOIDCScope(String(params.scope));
      await provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    })
    .use(provider.callback());
}

/** Gives each company identifier a provider of its own, at its first use. */
export function serveProviders(stack: Stack): RequestHandler<{ company: string }> {
  const providers = new Map<string, Router>();
  return (request, response, next) => {
    const { company } = request.params;
    const provider = providers.get(company) ?? providerFor(company, stack);
    providers.set(company, provider);
    provider(request, response, next);
  };
}
