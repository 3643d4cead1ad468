import type { Box } from '@bookbox/schemas';
import { nameKey } from '../library/foldText';

/** Another catalog box of this name, however it is spelled: "Owl Crate" finds OwlCrate. */
export function findNamesake(
  boxes: readonly Box[],
  name: string,
  exceptId?: string,
): Box | undefined {
  const key = nameKey(name);
  return boxes.find((box) => box.id !== exceptId && nameKey(box.name) === key);
}
