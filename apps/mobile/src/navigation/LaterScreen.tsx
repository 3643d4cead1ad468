import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyModule } from '../components/lazyModule';
import { LoadingRows } from '../components/LoadingRows';
import { NotLoaded } from '../components/NotLoaded';
import { ScreenPage } from '../components/ScreenPage';
import { tabPaths, type TabName } from './paths';

interface Props {
  route: { name: string };
}

export const useLaterScreens = lazyModule(() => import('./laterScreens'));

/** Draws the route's screen, or its outline while the screens are loading. */
export function LaterScreen(props: Props): ReactElement {
  const { t } = useTranslation();
  const { module, failed } = useLaterScreens();
  const { name } = props.route;
  if (module) {
    const Screen = module[name as keyof typeof module] as ComponentType<Props>;
    return <Screen {...props} />;
  }
  const tab = name in tabPaths;
  return (
    <ScreenPage tab={tab} title={tab ? t(`tabs.${name as TabName}`) : t('appName')}>
      {failed ? <NotLoaded /> : <LoadingRows />}
    </ScreenPage>
  );
}
