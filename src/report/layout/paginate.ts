import type { ImageRequest, ImageSources } from '../report-images';

import { CONTENT_HEIGHT_PT } from './page-metrics';

/** HTML that stays on one page. */
export type Fragment = {
  /** An upper bound. */
  heightPt: number;
  images: readonly ImageRequest[];
  renderHtml(imageSources: ImageSources): string;
};

/** `continued` replaces `first` at the top of each further page. */
export type Heading = { first: Fragment; continued: Fragment };

/** `headings` runs from the section to the record. Blocks under the same heading share that object. */
export type Block = { headings: readonly Heading[]; content: Fragment };

export type Page = Fragment[];

export function createTextFragment(html: string, heightPt: number): Fragment {
  return { heightPt, images: [], renderHtml: () => html };
}

export function joinFragments(fragments: readonly Fragment[]): Fragment {
  return {
    heightPt: sumHeights(fragments),
    images: fragments.flatMap((fragment) => fragment.images),
    renderHtml: (imageSources) => fragments.map((fragment) => fragment.renderHtml(imageSources)).join(''),
  };
}

/** Without contents, one empty block carries the headings. */
export function createBlocks(headings: readonly Heading[], contents: readonly Fragment[]): Block[] {
  const nonEmptyContents = contents.length > 0 ? contents : [createTextFragment('', 0)];
  return nonEmptyContents.map((content) => ({ headings, content }));
}

export function sumHeights(fragments: readonly Fragment[]): number {
  return fragments.reduce((heightPt, fragment) => heightPt + fragment.heightPt, 0);
}

/**
 * Fills pages in order. A section starts a new page, a heading stays with its first block, and each page repeats
 * the headings that it continues. The print engines can do none of this across batches.
 */
export function paginate(blocks: readonly Block[]): Page[] {
  const pages: Page[] = [];
  let openHeadings: readonly Heading[] = [];

  for (const { headings, content } of blocks) {
    const continuedHeadings = headings.filter((heading, level) => heading === openHeadings[level]);
    const newHeadings = headings.slice(continuedHeadings.length);
    const fragments = [...newHeadings.map((heading) => heading.first), content];
    const page = pages.at(-1);
    const isSameSection = continuedHeadings.length > 0;

    if (
      page !== undefined &&
      isSameSection &&
      sumHeights(page) + sumHeights(fragments) <= CONTENT_HEIGHT_PT
    ) {
      page.push(...fragments);
    } else {
      pages.push([...continuedHeadings.map((heading) => heading.continued), ...fragments]);
    }
    openHeadings = headings;
  }
  return pages;
}
