import {ZodError} from 'zod';

import {fetchDiscussion} from 'network/nws/discussion';
import {createDiscussionBody} from 'tests/support/responseBodies';
import {createConstantClient} from 'tests/support/stubClient';

test('a discussion keeps the product text unmodified', async () => {
  expect(await fetchDiscussion(createConstantClient(createDiscussionBody()), 'BOU')).toEqual({
    officeId: 'BOU',
    issuedAt: '2026-05-19T17:00:00+00:00',
    text: '\n.SYNOPSIS...\nDry and mild.\n',
  });
});

test('a 404 means that the office has no discussion', async () => {
  expect(await fetchDiscussion(createConstantClient({}, 404), 'ONP')).toBeNull();
});

test('a blank product text is rejected', async () => {
  const client = createConstantClient(createDiscussionBody({productText: '\n'}));
  await expect(fetchDiscussion(client, 'BOU')).rejects.toThrow(ZodError);
});
