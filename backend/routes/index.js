import { requireSignIn } from '../http/signedIn.js';
import { acceptOnlyDeclaredInput } from '../http/validation.js';
import { authRoutes } from './auth.js';
import { bookRoutes } from './books.js';
import { coverRoutes } from './covers.js';
import { deviceRoutes } from './devices.js';
import { familyRoutes } from './family.js';
import { healthRoutes } from './health.js';
import { loanRoutes } from './loans.js';
import { neighbourRoutes } from './neighbours.js';

const SIGNED_IN_ROUTES = [deviceRoutes, familyRoutes, neighbourRoutes, bookRoutes, loanRoutes];

export async function apiRoutes(api, { ctx }) {
  acceptOnlyDeclaredInput(api);
  api.register(healthRoutes, { ctx });
  api.register(coverRoutes, { ctx });
  api.register(authRoutes, { ctx });

  api.register(async (signedIn) => {
    requireSignIn(signedIn, ctx);
    for (const routes of SIGNED_IN_ROUTES) signedIn.register(routes, { catalogue: ctx.catalogue });
  });
}
