import { createSvgNode } from '../svg';
import { buildDocumentHtml, listImageReferences } from './documentHtml';

const SWATCH = createSvgNode('image', { href: '/media/a.jpg', width: 10, height: 10 });

function createDocument(pages, title = 'Hotel 2F') {
  return { title, paperSize: 'a4', pages };
}

test('escapes markup in the title, in text and in attributes', () => {
  const markup = '"><script>a&b</script>';
  const document = createDocument([[createSvgNode('text', { fill: markup }, markup)]], markup);

  const html = buildDocumentHtml(document, new Map());

  expect(html).not.toContain('<script');
  expect(html.split('&quot;&gt;&lt;script&gt;a&amp;b&lt;/script&gt;')).toHaveLength(4);
});

test('hyphenates presentation attributes and keeps the camel case of others', () => {
  const node = createSvgNode('linearGradient', {
    stopColor: 'red',
    gradientUnits: 'a',
    x1: undefined,
  });

  expect(buildDocumentHtml(createDocument([[node]]), new Map())).toContain(
    '<linearGradient stop-color="red" gradientUnits="a">',
  );
});

test('lists an image once when several pages use it', () => {
  expect(listImageReferences(createDocument([[SWATCH], [SWATCH]]))).toEqual(['/media/a.jpg']);
});

test('embeds an image once when several pages use it', () => {
  const dataUris = new Map([['/media/a.jpg', 'data:image/jpeg;base64,QUJD']]);

  const html = buildDocumentHtml(createDocument([[SWATCH, SWATCH], [SWATCH]]), dataUris);

  expect(html.match(/QUJD/g)).toHaveLength(1);
  expect(html.match(/<use href="#image-0"/g)).toHaveLength(3);
});

test('leaves out an image without data', () => {
  const html = buildDocumentHtml(createDocument([[SWATCH]]), new Map());

  expect(html).not.toMatch(/<image|<use|a\.jpg/);
});

test('gives equal ids on different pages their own definitions', () => {
  const page = [
    createSvgNode('clipPath', { id: 'a' }),
    createSvgNode('use', { href: '#a', clipPath: 'url(#a)', fill: '#aaa' }),
  ];

  const html = buildDocumentHtml(createDocument([page, page]), new Map());

  expect(html).toContain(
    '<clipPath id="page-1-a"></clipPath><use href="#page-1-a" clip-path="url(#page-1-a)" fill="#aaa">',
  );
});
