import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'tamagui';

import { Bookmark, House, Mic, WalletCards } from '../components/icons';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { SpeakScreen } from '../screens/speak/SpeakScreen';
import { systemFontFamily, textStyles } from '../theme/textStyles';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: 'Home', component: HomeScreen, icon: House, titleKey: 'home.title' },
  { name: 'Speak', component: SpeakScreen, icon: Mic, titleKey: 'speak.title' },
  { name: 'Cards', component: CardsScreen, icon: WalletCards, titleKey: 'cards.title' },
  { name: 'Saved', component: SavedScreen, icon: Bookmark, titleKey: 'saved.title' },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.primary.val,
        tabBarInactiveTintColor: theme.textSecondary.val,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...textStyles.tab, fontFamily: systemFontFamily },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, icon: Icon, titleKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
