import { loanInput, messageInput, moveInput } from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { idInPath } from '../http/validation.js';
import { sendPreset } from '../services/loanMessages.js';
import { draftLoan, moveLoan } from '../services/loans.js';
import { loanDetail, loanList } from '../services/loanViews.js';

export async function loanRoutes(app) {
  app.get(
    '/loans',
    {
      schema: {
        summary: 'Every open loan, and the latest finished ones',
        response: { 200: replies.loanList },
      },
    },
    loanList,
  );

  app.post(
    '/loans',
    {
      schema: {
        summary: 'Ask for a book, as a draft for a parent to approve',
        body: loanInput,
        response: { 201: replies.loanDetail },
      },
    },
    (ctx, { body }) => draftLoan(ctx, body),
  );

  app.get(
    '/loans/:id',
    {
      schema: {
        summary: 'A loan with its timeline and messages',
        params: idInPath,
        response: { 200: replies.loanDetail },
      },
    },
    (ctx, { params }) => loanDetail(ctx, params.id),
  );

  app.post(
    '/loans/:id/transition',
    {
      schema: {
        summary: 'Move a loan to another state',
        params: idInPath,
        body: moveInput,
        response: { 200: replies.loanDetail },
      },
    },
    (ctx, { params, body }) => moveLoan(ctx, params.id, body),
  );

  app.post(
    '/loans/:id/messages',
    {
      schema: {
        summary: 'Send a preset message',
        params: idInPath,
        body: messageInput,
        response: { 201: replies.message },
      },
    },
    (ctx, { params, body }) => sendPreset(ctx, params.id, body),
  );
}
