import { createFakeUuid } from '../device';
import { findOpenAlert } from './alerts';
import { defineRoute, FakeApiError, type Route, type RouteRequest } from './route';

const PUBLIC = { isPublic: true };

function endSession({ data }: Pick<RouteRequest, 'data'>): void {
  if (findOpenAlert(data)) throw new FakeApiError(409, 'alert_open');
  data.sessionToken = null;
  data.pushToken = null;
}

export const accountRoutes: Route[] = [
  defineRoute('get', '/v1/cities', ({ data }) => data.cities, PUBLIC),
  defineRoute(
    'post',
    '/v1/auth/codes',
    ({ data: { user } }) => ({
      phone: user.phone,
      formattedPhone: user.formattedPhone,
      resendAfterS: 60,
    }),
    PUBLIC,
  ),
  defineRoute(
    'post',
    '/v1/auth/sessions',
    ({ data, body }) => {
      if (body.code !== data.signInCode) throw new FakeApiError(422, 'code_invalid');
      data.sessionToken = createFakeUuid();
      return { token: data.sessionToken, user: data.user };
    },
    PUBLIC,
  ),
  defineRoute('delete', '/v1/auth/sessions/current', endSession),
  defineRoute('get', '/v1/me', ({ data }) => data.user),
  defineRoute('put', '/v1/me/profile', ({ data, body }) => Object.assign(data.user, body)),
  defineRoute('put', '/v1/me/language', ({ data, body }) => Object.assign(data.user, body)),
  defineRoute('put', '/v1/me/push-token', ({ data, body }) => {
    data.pushToken = body;
  }),
  defineRoute('delete', '/v1/me', endSession),
];
