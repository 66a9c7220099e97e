import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton, type IconButtonProps } from './IconButton';
import { LinkRow } from './LinkRow';

interface Menu {
  title: string;
  actions: SheetAction[];
}

export function MenuButton({ color, ...menu }: Menu & Pick<IconButtonProps, 'color'>) {
  const { t } = useTranslation();
  // A list can hand this row to another item while the menu is open, so the menu is held as it was.
  const [openMenu, setOpenMenu] = useState<Menu | null>(null);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        color={color}
        label={t('common.optionsFor', { name: menu.title })}
        onPress={() => setOpenMenu(menu)}
      />
      {openMenu && <ActionSheet {...openMenu} onClose={() => setOpenMenu(null)} />}
    </>
  );
}

interface Props extends ComponentProps<typeof LinkRow>, Menu {
  footer?: ReactNode;
}

/** A card that opens something, with a menu of what else can be done to it. */
export function MenuRow({ actions, footer, ...link }: Props) {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.link}>
          <LinkRow {...link} endIcon={null} />
        </View>
        <MenuButton title={link.title} actions={actions} />
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, marginRight: -spacing.medium },
  footer: { paddingHorizontal: spacing.medium, paddingBottom: spacing.medium },
});
