import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { DevControls } from './DevControls';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function renderPage(controls: DevControls): string {
  const state = controls.describeState();
  const sections = Object.entries(controls.listActions()).map(([group, actions]) => {
    const buttons = Object.keys(actions).map(
      (name) =>
        `<button formaction="/dev/controls/${group}/${name}" aria-pressed="${state[group] === name}">${name}</button>`,
    );
    return `<h2>${group} <small>${state[group] ?? ''}</small></h2>${buttons.join(' ')}`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Konin Biyori dev controls</title>
    <style>
      body { font: 16px system-ui; max-width: 48rem; margin: 2rem auto; padding: 0 1rem }
      small { color: #6b6a78; font-weight: 400 }
      button { font: inherit; border: 0; border-radius: 2rem; margin-bottom: .4rem; padding: .6rem 1rem; background: #f3f1fb }
      [aria-pressed=true] { background: #5a55d9; color: white }
    </style>
    <h1>Dev controls</h1><form method="post" enctype="text/plain">${sections.join('')}</form></html>`;
}

/** The origin check keeps other sites that are open in the developer's browser out. */
function isLocalRequest({ socket, headers }: FastifyRequest): boolean {
  const isSameOrigin = headers.origin === undefined || headers.origin === `http://${headers.host}`;
  return isSameOrigin && LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '');
}

export async function controlPage(app: FastifyInstance, { controls }: { controls: DevControls }) {
  app.addHook('onRequest', async (request, reply) => {
    if (!isLocalRequest(request)) {
      await reply.status(403).send('The control page answers on loopback only.');
    }
  });

  app.get('/dev', (_, reply) => reply.type('text/html').send(renderPage(controls)));

  app.post<{ Params: { group: string; name: string } }>(
    '/dev/controls/:group/:name',
    async ({ params }, reply) => {
      const runAction = controls.listActions()[params.group]?.[params.name];
      if (!runAction) return reply.callNotFound();
      await runAction();
      return reply.redirect('/dev', 303);
    },
  );
}
