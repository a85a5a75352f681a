import type { Organisation } from '@hourwell/domain/organisation';
import type { Role } from '@hourwell/domain/people';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

const company = z.string().max(100);

/** What the app needs to open the organisation's own sign-in page. */
export interface SignInPage {
  /** The company identifier in its stored spelling. */
  company: string;
  name: string;
  issuer: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientId: string;
  scopes: string[];
}

export const findOrganisation = defineRead('sign-in/organisation', z.strictObject({ company }), {
  anonymous: true,
}).returns<SignInPage>();

export const exchangeToken = defineWrite(
  'sign-in/exchange',
  z.strictObject({
    company,
    code: z.string().min(1).max(8000),
    codeVerifier: z.string().min(1).max(200),
    nonce: z.string().min(1).max(200),
    redirectUri: z.url().max(400),
  }),
  { functionName: 'exchangeToken', anonymous: true },
).returns<{ customToken: string }>();

export interface Profile {
  /** The person's id, unique within the organisation. The Firebase uid is unique across all of them. */
  id: string;
  name: string;
  role: Role;
  organisation: Organisation;
}

export const getProfile = defineRead('sign-in/profile', z.strictObject({})).returns<Profile>();
