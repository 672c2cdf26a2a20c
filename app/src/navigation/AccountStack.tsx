import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {AcceptInvite} from '../screens/account/AcceptInvite';
import {ChooseOrganisation} from '../screens/account/ChooseOrganisation';
import {SignIn} from '../screens/account/SignIn';
import type {RouteParams} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** The screens before an organisation is open. */
export function AccountStack({signedIn}: {signedIn: boolean}): ReactNode {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {signedIn ? (
        <Stack.Screen
          name="ChooseOrganisation"
          component={ChooseOrganisation}
        />
      ) : (
        <Stack.Screen name="SignIn" component={SignIn} />
      )}
      <Stack.Screen name="AcceptInvite" component={AcceptInvite} />
    </Stack.Navigator>
  );
}
