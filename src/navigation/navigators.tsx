import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {LucideIcon} from 'lucide-react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import type {Routes, TabRoutes} from '../types/routes';
import {Icon} from '../components/Icon';

export const Stack = createNativeStackNavigator<Routes>();
export const Tabs = createBottomTabNavigator<TabRoutes>();

export function useTabBarOptions(): BottomTabNavigationOptions {
  const {colors, fonts} = useTheme();
  const {bottom} = useSafeAreaInsets();

  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    // Four labels share the width, and would be cut short.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: {
      fontFamily: fonts.semibold,
      fontWeight: 'normal',
      fontSize: 12,
      lineHeight: 16,
    },
    tabBarStyle: {height: 60 + bottom},
  };
}

export const tabOptions = (
  title: string,
  icon: LucideIcon,
): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({color}) => <Icon of={icon} size={22} color={color} />,
});
