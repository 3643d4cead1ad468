import { space, TOUCH_TARGET } from '@bookbox/design';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAction } from './Action';
import { Column, Inline } from './Flex';
import { Txt } from './Txt';

export interface TitleBarProps {
  title: string;
  /** Figures under the title: "3 open · 1 closes today". */
  caption?: string;
  /** A tab's first screen has the large title and no way back. */
  tab?: boolean;
  actions?: ReactNode;
}

const BackAction = memo(function BackAction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconAction icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />;
});

export const TitleBar = memo(function TitleBar({
  title,
  caption,
  tab,
  actions,
}: TitleBarProps): ReactElement {
  return (
    <Inline gap="md" style={styles.header}>
      {!tab && <BackAction />}
      <Column gap="none" grow>
        <Txt
          type={tab ? 'hero' : 'title'}
          role="heading"
          numberOfLines={tab ? 1 : 2}
          adjustsFontSizeToFit={tab}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Txt>
        {caption ? <Txt type="caption">{caption}</Txt> : null}
      </Column>
      {actions && <Inline>{actions}</Inline>}
    </Inline>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, paddingHorizontal: space.page, paddingVertical: space.md },
});
