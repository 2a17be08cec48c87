import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColorScheme } from 'react-native';
import { useTheme } from 'tamagui';

import { useAccountSync } from '../hooks/useAccountSync';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { ScanUploadScreen } from '../screens/camera/ScanUploadScreen';
import { CardEditorScreen } from '../screens/cards/CardEditorScreen';
import { EmergencyScreen } from '../screens/cards/EmergencyScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { OrderReviewScreen } from '../screens/order/OrderReviewScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PreferencesScreen } from '../screens/preferences/PreferencesScreen';
import { ScanResultScreen } from '../screens/scanResult/ScanResultScreen';
import { ArticleScreen } from '../screens/settings/ArticleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignInScreen } from '../screens/settings/SignInScreen';
import { FaceToFaceScreen } from '../screens/speak/FaceToFaceScreen';
import { AllergyCardScreen } from '../screens/staff/AllergyCardScreen';
import { LargeTextScreen } from '../screens/staff/LargeTextScreen';
import { StaffViewScreen } from '../screens/staff/StaffViewScreen';
import { useSettingsStore } from '../stores/settingsStore';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const theme = useTheme();
  return {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: theme.primary.val,
      background: theme.page.val,
      card: theme.card.val,
      text: theme.text.val,
      border: theme.divider.val,
    },
  };
}

export function RootStack() {
  const hasOnboarded = useSettingsStore((state) => state.hasOnboarded);
  useAccountSync();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="ScanUpload"
              component={ScanUploadScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="ScanResult" component={ScanResultScreen} />
            <Stack.Screen name="OrderReview" component={OrderReviewScreen} />
            <Stack.Screen name="Preferences" component={PreferencesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Article" component={ArticleScreen} />
            {/* These are not native modals, which on iOS would cover the toast. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
              <Stack.Screen name="Camera" component={CameraScreen} />
              <Stack.Screen name="StaffView" component={StaffViewScreen} />
              <Stack.Screen name="LargeText" component={LargeTextScreen} />
              <Stack.Screen name="AllergyCard" component={AllergyCardScreen} />
              <Stack.Screen name="FaceToFace" component={FaceToFaceScreen} />
              <Stack.Screen name="CardEditor" component={CardEditorScreen} />
              <Stack.Screen name="Emergency" component={EmergencyScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
