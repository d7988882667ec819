import {clearOfWall, suggestGrid} from '../en15259';
import {FormReader} from '../input/form';
import {readSize} from '../library/duct';
import {layOut, type Plan, type Size} from '../sampling';
import type {Draft} from './draft';
import type {DraftState} from './readDraft';

/** What can be drawn so far. The size is enough: the straight lengths move no point. */
export function previewOf(
  draft: Draft,
  {section, plan, grid}: DraftState,
): {size: Size; plan: Plan} | undefined {
  const size = section ?? readSize(new FormReader(), draft.section);
  if (!size) return undefined;
  return {size, plan: plan ?? clearOfWall(size, layOut(size, grid ?? suggestGrid(size)))};
}
