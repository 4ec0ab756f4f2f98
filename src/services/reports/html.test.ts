import { html, renderUserText } from './html';

// Prettier would reformat the templates, whose exact text the tests compare.
const tag = html;

test('escapes a value in text and in an attribute', () => {
  const value = `<b class="x">'&`;
  const escaped = '&lt;b class=&quot;x&quot;&gt;&#39;&amp;';

  expect(tag`<p title="${value}">${value}</p>`.source).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('escapes nested templates and arrays once', () => {
  expect(tag`${['&', [tag`<i>${'&'}</i>`]]}`.source).toBe('&amp;<i>&amp;</i>');
});

test('renders 0, and nothing for false, null and undefined', () => {
  expect(tag`${0}${false}${null}${undefined}`.source).toBe('0');
});

test('isolates the writing direction of user text', () => {
  expect(tag`${renderUserText('عائشة')}`.source).toBe('<bdi dir="auto">عائشة</bdi>');
});
