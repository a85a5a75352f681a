import { exchangeToken, findOrganisation, getProfile } from '@hourwell/api/sign-in';
import { anonymousRoute, route, type ServerFeature } from '../../server';
import { describeCaller, describeSignInPage, signIn } from './signInService';

export const signInFeature: ServerFeature = {
  routes: [
    anonymousRoute(findOrganisation, describeSignInPage),
    anonymousRoute(exchangeToken, signIn),
    route(getProfile, describeCaller),
  ],
};
