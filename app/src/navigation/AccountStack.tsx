import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {AcceptInvite} from '../screens/account/AcceptInvite';
import {ChooseOrganisation} from '../screens/account/ChooseOrganisation';
import {ChoosePin} from '../screens/account/ChoosePin';
import {People} from '../screens/account/People';
import {SignIn} from '../screens/account/SignIn';
import {AppNavigator} from './AppNavigator';
import type {Entrance, RouteParams} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const signIn = <Stack.Screen name="SignIn" component={SignIn} />;
const SCREENS: Record<Entrance, ReactNode> = {
  SignIn: signIn,
  People: (
    <>
      <Stack.Screen name="People" component={People} />
      {signIn}
    </>
  ),
  ChoosePin: <Stack.Screen name="ChoosePin" component={ChoosePin} />,
  ChooseOrganisation: (
    <Stack.Screen name="ChooseOrganisation" component={ChooseOrganisation} />
  ),
};

/** The screens before an organisation is open. */
export function AccountStack({entrance}: {entrance: Entrance}): ReactNode {
  return (
    <AppNavigator key={entrance} firstScreen={entrance}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {SCREENS[entrance]}
        <Stack.Screen name="AcceptInvite" component={AcceptInvite} />
      </Stack.Navigator>
    </AppNavigator>
  );
}
