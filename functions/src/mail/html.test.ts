import {convertTextToHtml} from './html';

it.each([
  ['<b>R&D</b> at St Anne\'s "HQ"', '&lt;b&gt;R&amp;D&lt;/b&gt; at St Anne&#39;s &quot;HQ&quot;'],
  ['One\r\nTwo', 'One<br>\nTwo'],
  [
    'See https://x.example/?a=1&b=2.',
    'See <a href="https://x.example/?a=1&amp;b=2">https://x.example/?a=1&amp;b=2</a>.',
  ],
  ['www.x.example', '<a href="https://www.x.example">www.x.example</a>'],
  [
    'https://x.example/"onclick=a',
    '<a href="https://x.example/">https://x.example/</a>&quot;onclick=a',
  ],
])('converts %j', (text, expectedHtml) => {
  expect(convertTextToHtml(text)).toBe(expectedHtml);
});
