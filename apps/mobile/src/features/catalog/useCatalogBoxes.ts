import { perRecord, sortByName } from '@bookbox/rules';
import type { Box } from '@bookbox/schemas';
import { useRecords } from '../../api/records';
import type { Choice } from '../../components/fields/ChoiceBox';

const byName = perRecord((boxes: readonly Box[]) => sortByName(boxes));

export function useCatalogBoxes(): readonly Box[] {
  return byName(useRecords('boxes'));
}

export function useCatalogChoices(): Choice<string>[] {
  return useCatalogBoxes().map(({ id, name }) => ({ value: id, label: name }));
}
