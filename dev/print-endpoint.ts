import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { launchChromium, printWithChromium } from '../test/fakes/node/chromium-printer';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Adds `POST /print`, which answers an HTML body with its PDF. */
export function addPrintEndpoint(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    if (request.method === 'POST' && request.url === '/print') void handlePrintRequest(request, response);
    else metroMiddleware(request, response, next);
  };
}

async function handlePrintRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // Metro listens on the local network for phones, and any website can post to localhost.
  const isLoopback = LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '');
  if (!isLoopback || request.headers['sec-fetch-site'] !== 'same-origin') {
    response.writeHead(403).end('POST /print accepts only same-origin requests from a loopback address');
    return;
  }
  try {
    const pdf = await printHtml(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}

async function printHtml(html: string): Promise<Uint8Array> {
  const browser = await launchChromium();
  try {
    return await printWithChromium(browser, html);
  } finally {
    await browser.close();
  }
}
