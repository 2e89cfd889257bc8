import {createServer} from 'node:http';

import {listenOnLoopback} from 'dev/relay/loopbackServer';
import {requestJson} from 'relay/requestJson';

test('a response whose body never ends times out', async () => {
  const server = createServer((_request, response) => response.write('{"features": ['));
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;

  const request = requestJson({url}, 100).finally(() => server.close());

  await expect(request).rejects.toThrow('No complete response within 100 ms');
});
