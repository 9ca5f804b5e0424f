import { CONTENT_HEIGHT_PT } from './page-metrics';
import { createTextFragment, paginate, type Block, type Heading } from './paginate';

const HEADING_HEIGHT_PT = 20;
const HALF_PAGE_PT = CONTENT_HEIGHT_PT / 2;

function createHeading(title: string): Heading {
  return {
    first: createTextFragment(title, HEADING_HEIGHT_PT),
    continued: createTextFragment(`${title} continued`, HEADING_HEIGHT_PT),
  };
}

function createBlock(headings: Heading[], name: string, heightPt: number): Block {
  return { headings, content: createTextFragment(name, heightPt) };
}

function listPageContents(blocks: Block[]): string[][] {
  return paginate(blocks).map((page) => page.map((fragment) => fragment.renderHtml(new Map())));
}

const section = createHeading('section');
const room = createHeading('room');

test('blocks that fit share a page and their headings', () => {
  const blocks = [createBlock([section, room], 'a', 10), createBlock([section, room], 'b', 10)];
  expect(listPageContents(blocks)).toEqual([['section', 'room', 'a', 'b']]);
});

test('a further page repeats the headings that it continues', () => {
  const blocks = [
    createBlock([section, room], 'a', HALF_PAGE_PT),
    createBlock([section, room], 'b', HALF_PAGE_PT),
  ];
  expect(listPageContents(blocks)[1]).toEqual(['section continued', 'room continued', 'b']);
});

test('a heading moves to the next page with its first block', () => {
  const blocks = [createBlock([section], 'a', HALF_PAGE_PT), createBlock([section, room], 'b', HALF_PAGE_PT)];
  expect(listPageContents(blocks)).toEqual([
    ['section', 'a'],
    ['section continued', 'room', 'b'],
  ]);
});

test('a section starts a new page', () => {
  const blocks = [createBlock([section], 'a', 10), createBlock([createHeading('next section')], 'b', 10)];
  expect(listPageContents(blocks)).toEqual([
    ['section', 'a'],
    ['next section', 'b'],
  ]);
});
