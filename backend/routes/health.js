import * as replies from '../http/replies.js';
import { checkHealth } from '../services/health.js';

export async function healthRoutes(app, { ctx }) {
  app.get('/health', { schema: { response: { 200: replies.health } } }, () => checkHealth(ctx));
}
