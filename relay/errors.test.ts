import {DatabaseError} from 'pg';

import {getLoggableMessage} from 'relay/errors';

test('a PostgreSQL message that quotes a value is replaced by its code', () => {
  const error = Object.assign(new DatabaseError('invalid input syntax: "ios:a1"', 0, 'error'), {code: '22P02'});

  expect(getLoggableMessage(error)).toBe('PostgreSQL data exception 22P02');
});

test('a connection failure for several addresses gives the first message', () => {
  expect(getLoggableMessage(new AggregateError([new Error('connect ECONNREFUSED')]))).toBe('connect ECONNREFUSED');
});
