import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useMemo, useState, type ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OpenPathContext } from '../links';
import type { StackRoutes } from '../routes';
import { EnterCodeScreen, ProveAddressScreen, RequestCodeScreen } from '../screens/Account/CodeScreens';
import { FirstRunScreen } from '../screens/Account/FirstRunScreen';
import { SignInScreen, SignUpScreen } from '../screens/Account/PasswordScreens';
import { StartingScreen } from '../screens/Account/StartingScreen';
import { WelcomeScreen } from '../screens/Account/WelcomeScreen';
import { selectStage, selectUid, useAppSelector } from '../store';
import { useTheme } from '../theme';
import { sheetScreens, stackScreens, type StackScreens } from './screens';
import { Tabs } from './Tabs';
import { useLinks } from './useLinks';

const Stack = createStackNavigator<StackRoutes>();

const register = (screens: StackScreens, options?: StackNavigationOptions) =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as keyof StackRoutes}
      component={component as ComponentType}
      options={options}
    />
  ));

function Screens() {
  const stage = useAppSelector(selectStage);
  const uid = useAppSelector(selectUid);
  const reducedMotion = useReducedMotion();

  // A code goes out on signing in, never at launch, where it would void the one that the person came back to type.
  const [wasSignedOut, setWasSignedOut] = useState(false);
  if (stage === 'signedOut' && !wasSignedOut) setWasSignedOut(true);

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(reducedMotion && { animation: 'none' }),
      }}
    >
      <Stack.Group navigationKey={uid || 'nobody'}>
        {stage === 'starting' && register({ Starting: StartingScreen }, { animation: 'none' })}
        {stage === 'signedOut' &&
          register({
            Welcome: WelcomeScreen,
            SignUp: SignUpScreen,
            SignIn: SignInScreen,
            RequestCode: RequestCodeScreen,
            EnterCode: EnterCodeScreen,
          })}
        {stage === 'unproven' && (
          <Stack.Screen
            name="ProveAddress"
            component={ProveAddressScreen}
            initialParams={{ sendNow: wasSignedOut }}
          />
        )}
        {stage === 'firstRun' && register({ FirstRun: FirstRunScreen })}
        {stage === 'ready' && [
          ...register({ Tabs }, { animation: 'none' }),
          ...register(stackScreens),
          ...register(sheetScreens, { presentation: 'transparentModal', animation: 'none' }),
        ]}
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function Navigator() {
  const { dark, colors } = useTheme();
  const navigator = useNavigationContainerRef<StackRoutes>();
  const [mounted, setMounted] = useState(false);
  const openPath = useLinks(navigator, mounted);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [dark, colors],
  );
  return (
    <OpenPathContext value={openPath}>
      <NavigationContainer
        ref={navigator}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={() => setMounted(true)}
      >
        <Screens />
      </NavigationContainer>
    </OpenPathContext>
  );
}
