import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import sirv from 'sirv';

interface PreviewServer {
  url: string;
  close: () => void;
}

/** Builds the static preview and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  execFileSync('npm', ['run', 'preview:build'], {stdio: ['ignore', 'ignore', 'inherit']});
  const server = createServer(sirv('dev/dist', {maxAge: 3600})).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close()};
}
