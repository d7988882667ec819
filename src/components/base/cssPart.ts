/** The parts that `web/page.css` lets a browser lay out and paint with less work. */
type Part = 'page' | 'rows' | 'row';

/** Props that name a view for `web/page.css`. A phone ignores them. */
export function cssPart(part: Part): object {
  return {dataSet: {part}};
}
