import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDocumentLink, linkKind, linkTarget } from '@hereabouts/domain/links';
import { serviceForm } from '@hereabouts/domain/schemas/services';
import { answersTo, gistOf } from '@hereabouts/domain/serviceAnswers';
import { CATERING, LUNCH } from '../support/services.js';

const check = (answers) => answersTo(CATERING.fields).safeParse({ ...LUNCH, ...answers });
const faultsOf = ({ error }) => error?.issues.map(({ path }) => path.join('.'));

test('only http, https, mailto and tel are links', () => {
  const allowed = [
    'http://wiki',
    'HTTPS://a.example/x?y#z',
    'mailto:it@a.example?subject=Hi',
    'tel:+44-20-7946',
  ];
  assert.deepEqual(allowed.map(linkKind), ['web', 'web', 'mail', 'phone']);
  const others = [
    'javascript:alert(1)//https://a',
    'data:text/html,x',
    'file:///a',
    'intent://a',
    'sms:1',
    '//a.example',
    'a.example',
    'https://',
    'https://a\njavascript:x',
    'tel:',
    null,
  ];
  assert.deepEqual(others.filter(linkKind), []);
});

test('a link shows the host that it really leads to', () => {
  assert.equal(linkTarget('https://acme.example@other.example/a@b'), 'other.example');
  assert.equal(linkTarget('mailto:it@acme.example?subject=Hi'), 'it@acme.example');
  assert.deepEqual(
    ['https://a.example/b.PDF?v=2', 'https://a.example/?f=b.pdf'].map(isDocumentLink),
    [true, false],
  );
});

test('no and 0 are answers, and a blank is not', () => {
  assert.deepEqual(check({ people: 0 }).data, { ...LUNCH, people: 0 });
  assert.deepEqual(
    faultsOf(check({ day: '', menu: null, people: ' ', hot: undefined, room: '' })),
    ['day', 'menu', 'people', 'hot'],
  );
});

test('a typed number takes a point or a comma, but nothing that could be misread', () => {
  assert.deepEqual(
    ['12', ' 1.5 ', '1,5', '.5'].map((people) => check({ people }).data.people),
    [12, 1.5, 1.5, 0.5],
  );
  for (const people of ['1,000', '0x10', '1e3', 'ten', true, [3], -1]) {
    assert.deepEqual(faultsOf(check({ people })), ['people'], String(people));
  }
});

test('each kind of answer is checked', () => {
  const wrong = { day: '2027-02-30', menu: 'Dinner', hot: 'yes', room: 'x'.repeat(201), notes: {} };
  assert.deepEqual(faultsOf(check(wrong)), Object.keys(wrong));
});

test('a request reads as one line', () => {
  assert.equal(
    gistOf({ fields: CATERING.fields, payload: { ...LUNCH, notes: 'No\nnuts' } }),
    'Thu 14 Jan 2027 · Lunch · How many? 8 · Hot food? No · No nuts',
  );
});

test('a form that could not be answered cannot be built', () => {
  const faultsIn = (...fields) => faultsOf(serviceForm.safeParse({ ...CATERING, fields }));
  const [day, menu] = CATERING.fields;
  assert.deepEqual(faultsIn(), ['fields']);
  assert.deepEqual(faultsIn(day, day), ['fields']);
  assert.deepEqual(faultsIn({ ...day, key: 'constructor' }), ['fields.0.key']);
  assert.deepEqual(faultsIn({ ...menu, options: ['Lunch', ' '] }), ['fields.0.options']);
  assert.deepEqual(faultsIn({ ...menu, options: ['Lunch', 'Lunch '] }), ['fields.0.options']);
});
