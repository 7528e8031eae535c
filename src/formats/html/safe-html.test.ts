import { buildHtml } from './safe-html';

test('escapes markup in element content', () => {
  expect(buildHtml`<p>${'<b>&"'}</p>`.markup).toBe('<p>&lt;b&gt;&amp;&quot;</p>');
});

test('escapes quotes in an attribute value', () => {
  expect(buildHtml`<img alt="${`" title='x'`}">`.markup).toBe('<img alt="&quot; title=&#39;x&#39;">');
});

test('escapes nested markup only once', () => {
  expect(buildHtml`<p>${buildHtml`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&amp;</b></p>');
});

test('concatenates the items of an array', () => {
  expect(buildHtml`${['<', 0, buildHtml`<br>`]}`.markup).toBe('&lt;0<br>');
});

test('omits null', () => {
  expect(buildHtml`<p>${null}</p>`.markup).toBe('<p></p>');
});
