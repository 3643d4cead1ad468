import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileDown from 'lucide-react-native/icons/file-down';
import Gem from 'lucide-react-native/icons/gem';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Library from 'lucide-react-native/icons/library';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';
import { useIsMaintainer } from '../../features/catalog/propose';

const GROUPS = [
  [
    'boxes',
    [
      ['Reveals', Sparkles],
      ['Sales', Tags],
      ['Waitlists', Hourglass],
      ['Catalog', PackageSearch],
      ['Moderation', ShieldCheck],
    ],
  ],
  [
    'collection',
    [
      ['Preorders', ShoppingBag],
      ['ShelfView', Library],
      ['Shelves', Rows3],
      ['Series', Layers],
      ['Import', FileDown],
    ],
  ],
  [
    'members',
    [
      ['Review', Star],
      ['Compare', Columns3],
      ['Membership', Gem],
    ],
  ],
  [
    'account',
    [
      ['Reminders', Bell],
      ['Settings', Settings],
    ],
  ],
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const isMaintainer = useIsMaintainer();
  return (
    <ScreenPage tab title={t('common:tabs.More')}>
      {GROUPS.map(([group, links]) => (
        <Part key={group} title={t(`more.groups.${group}`)}>
          <Panel flush>
            {links.map(
              ([name, icon]) =>
                (name !== 'Moderation' || isMaintainer) && (
                  <EntryRow
                    key={name}
                    icon={icon}
                    title={t(`more.links.${name}`)}
                    onPress={() => navigation.navigate(name)}
                  />
                ),
            )}
          </Panel>
        </Part>
      ))}
      <Txt type="small" ink="faint" centred>
        {t('more.independent')}
      </Txt>
    </ScreenPage>
  );
}
