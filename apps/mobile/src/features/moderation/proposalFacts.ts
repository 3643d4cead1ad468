import type { CatalogEdition, ProposedChange } from '@bookbox/schemas';
import { t } from 'i18next';
import { instantLabel, monthLabel } from '../../locales/dates';
import { boxName } from '../catalog/labels';

type Facts = [label: string, value: string | null | false][];

export function editionLine({ title, author, edition, boxId }: CatalogEdition): string {
  return [title, author, edition, boxName(boxId)].filter(Boolean).join(' · ');
}

/** Everything that approving would publish, beside the proposal's title and a plan's terms. */
export function proposalFacts(change: ProposedChange, zone: string): Facts {
  const local = (instant: string | null) =>
    instant && instantLabel(Date.parse(instant), zone, 'full');
  switch (change.type) {
    case 'box':
      return [
        [t('catalog:fields.site'), change.box.siteUrl],
        [t('catalog:waitlistOnly'), change.box.waitlistOnly && t('catalog:yes')],
      ];
    case 'edition':
      return [
        [t('catalog:fields.isbn'), change.edition.isbn],
        [t('catalog:fields.author'), change.edition.author],
        [t('catalog:fields.edition'), change.edition.edition],
        [t('catalog:fields.box'), boxName(change.edition.boxId)],
      ];
    case 'reveal': {
      const { boxId, month, kind, label, artists, spoiler } = change.reveal;
      return [
        [t('catalog:fields.box'), `${boxName(boxId)} · ${monthLabel(month)}`],
        [t('community:reveals.fields.kind'), t(`community:reveals.kinds.${kind}`)],
        [t('community:reveals.fields.label'), t(`community:reveals.labels.${label}`)],
        [t('community:reveals.fields.spoiler'), t(spoiler ? 'catalog:yes' : 'catalog:no')],
        ...(['author', 'edges', 'endpapers'] as const).map((field): Facts[number] => [
          t(`community:reveals.fields.${field}`),
          change.reveal[field],
        ]),
        [t('community:reveals.fields.artists'), artists.join(', ')],
      ];
    }
    case 'sale':
      return [
        [t('community:sales.fields.kind'), t(`community:sales.kinds.${change.sale.kind}`)],
        [t('catalog:fields.starts'), local(change.sale.startsAt)],
        [t('catalog:fields.ends'), local(change.sale.endsAt)],
        [t('community:sales.fields.url'), change.sale.url],
      ];
    default:
      return [];
  }
}
