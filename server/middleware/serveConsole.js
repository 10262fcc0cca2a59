import { fileURLToPath } from 'node:url';
import { Refusal } from '@hereabouts/domain/refusal';
import express from 'express';

const root = fileURLToPath(new URL('../../admin/dist', import.meta.url));

const notBuilt = () =>
  new Refusal('not_found', 'The console has not been built. Run "npm run build".', { status: 404 });

/**
 * The console's files and pages. A page and an API call can share an address, such as
 * /admin/people: a browser that opens it asks for HTML first, and a client of the API never does.
 */
export const serveConsole = () =>
  express
    .Router()
    .get('/{*page}', (request, response, next) => {
      response.vary('Accept');
      if (request.path !== '/' && request.accepts(['json', 'html']) !== 'html') return next();
      return response.sendFile('index.html', { root }, (error) => {
        if (error && !response.headersSent) next(error.code === 'ENOENT' ? notBuilt() : error);
      });
    })
    // The export names its scripts, fonts and pictures after their content.
    .use(express.static(root, { index: false, redirect: false, immutable: true, maxAge: '1y' }));
