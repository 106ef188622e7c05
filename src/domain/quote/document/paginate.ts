import { movePicture } from '../../drawing';
import type { SvgPicture, ViewBox } from '../../svg';

export interface Section {
  /** Precedes the section's first row on every page. */
  header?: SvgPicture;
  /** A row is never split, and must fit on an empty page together with the header. */
  rows: SvgPicture[];
}

const SECTION_GAP_PT = 12;

/** Fills `area` of as many pages as needed. Pictures keep their x, measured from the area's left. */
export function paginateSections(sections: readonly Section[], area: ViewBox): SvgPicture[][] {
  let page: SvgPicture[] = [];
  const pages = [page];
  let y = area.y;
  for (const { header, rows } of sections) {
    const prependHeader = (row: SvgPicture): SvgPicture[] => (header ? [header, row] : [row]);
    for (const [index, row] of rows.entries()) {
      let pictures = index === 0 ? prependHeader(row) : [row];
      const height = pictures.reduce((sum, picture) => sum + picture.viewBox.height, 0);
      if (page.length > 0 && y + height > area.y + area.height) {
        page = [];
        pages.push(page);
        y = area.y;
        pictures = prependHeader(row);
      }
      for (const picture of pictures) {
        page.push(movePicture(picture, area.x + picture.viewBox.x, y));
        y += picture.viewBox.height;
      }
    }
    y += rows.length > 0 ? SECTION_GAP_PT : 0;
  }
  return pages;
}
