import { foldText, hasDeadline } from '@bookbox/rules';
import type { Box, Plan } from '@bookbox/schemas';
import i18next from 'i18next';

export interface PlanChoice {
  plan: Plan;
  title: string;
  detail: string;
  searchText: string;
}

/** One row for each plan in the catalog, by name. */
export function planChoices(plans: readonly Plan[], boxes: ReadonlyMap<string, Box>): PlanChoice[] {
  return plans
    .flatMap((plan) => {
      const title = boxes.get(plan.boxId)?.name;
      if (title === undefined) return [];
      const detail = hasDeadline(plan.policy)
        ? plan.name
        : i18next.t('subscription:pick.askPolicy', { plan: plan.name });
      // Without spaces, "owl crate" finds OwlCrate.
      return [
        { plan, title, detail, searchText: foldText(`${title} ${plan.name}`).replace(/ /g, '') },
      ];
    })
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
}

export function matchingPlans(choices: readonly PlanChoice[], search: string): PlanChoice[] {
  const words = foldText(search).split(' ');
  return choices.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
