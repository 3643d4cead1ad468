import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { BoxFormScreen } from '../../screens/catalog/BoxFormScreen';
import { CatalogScreen } from '../../screens/catalog/CatalogScreen';
import { CatalogBoxScreen } from '../../screens/catalog/CatalogBoxScreen';
import { EditionOfferScreen } from '../../screens/catalog/EditionOfferScreen';
import { ModerationScreen } from '../../screens/catalog/ModerationScreen';
import { PolicyFormScreen } from '../../screens/catalog/PolicyFormScreen';
import { ProposalsScreen } from '../../screens/catalog/ProposalsScreen';
import { RevealFormScreen } from '../../screens/community/RevealFormScreen';
import { RevealsScreen } from '../../screens/community/RevealsScreen';
import { SaleFormScreen } from '../../screens/community/SaleFormScreen';
import { SalesScreen } from '../../screens/community/SalesScreen';
import { WaitlistFormScreen } from '../../screens/community/WaitlistFormScreen';
import { WaitlistsScreen } from '../../screens/community/WaitlistsScreen';

export const communityRoutes = {
  Reveals: { screen: RevealsScreen, path: 'reveals' },
  RevealForm: { screen: RevealFormScreen, path: 'reveal-form' },
  Sales: { screen: SalesScreen, path: 'sales' },
  SaleForm: { screen: SaleFormScreen, path: 'sale-form' },
  Waitlists: { screen: WaitlistsScreen, path: 'waitlists' },
  WaitlistForm: { screen: WaitlistFormScreen, path: 'waitlist-form' },
  Catalog: { screen: CatalogScreen, path: 'catalog' },
  CatalogBox: { screen: CatalogBoxScreen, path: 'catalog/:id' },
  BoxForm: { screen: BoxFormScreen, path: 'box-form' },
  PolicyForm: { screen: PolicyFormScreen, path: 'policy-form/:planId' },
  EditionOffer: { screen: EditionOfferScreen, path: 'edition-offer' },
  Proposals: { screen: ProposalsScreen, path: 'proposals' },
  Moderation: { screen: ModerationScreen, path: 'moderation' },
  Settings: { screen: SettingsScreen, path: 'settings' },
};
