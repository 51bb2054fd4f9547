import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../components/ui';
import {colors, radii, shadows, sizes, spacing} from '../theme';
import type {TabParamList} from '../types/navigation';

const ICONS = {
  Board: ListOrdered,
  Clock,
  Today: CalendarCheck,
  Manage: Store,
  Settings,
};

const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {t} = useTranslation();

  return (
    <View
      style={[
        styles.bar,
        {paddingBottom: Math.max(spacing.sm, insets.bottom)},
      ]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isActive = index === state.index;
          const color = isActive ? colors.primary : colors.textSecondary;
          const Icon = ICONS[name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View style={[styles.tile, isActive && styles.activeTile]}>
                <Icon color={color} size={sizes.icon + spacing.xxs} />
              </View>
              <AppText
                variant={isActive ? 'chip' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.15}
                isCentered>
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    marginTop: -radii.sheet,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
  },
  tab: {flex: 1, alignItems: 'center', gap: spacing.xxs},
  tile: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  activeTile: {backgroundColor: colors.primaryTint},
});

export default TabBar;
