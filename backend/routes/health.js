import * as replies from '../http/replies.js';
import { checkHealth } from '../services/health.js';

export async function healthRoutes(app, { ctx }) {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: replies.health },
      },
    },
    () => checkHealth(ctx),
  );
}
