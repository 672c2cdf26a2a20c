import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {AcceptInvite} from '../screens/account/AcceptInvite';
import {ChooseOrganisation} from '../screens/account/ChooseOrganisation';
import {SignIn} from '../screens/account/SignIn';
import {Admin} from '../screens/admin/Admin';
import {AdminsOnly} from '../screens/admin/components/AdminsOnly';
import {Member} from '../screens/admin/Member';
import {Members} from '../screens/admin/Members';
import {Unit} from '../screens/admin/Unit';
import {Units} from '../screens/admin/Units';
import {FormBuilder} from '../screens/builder/FormBuilder';
import {Forms} from '../screens/builder/Forms';
import {FillForm} from '../screens/forms/FillForm';
import {Outbox} from '../screens/outbox/Outbox';
import {Profile} from '../screens/profile/Profile';
import {AlertRule} from '../screens/rules/AlertRule';
import {AlertRules} from '../screens/rules/AlertRules';
import {Deliveries} from '../screens/rules/Deliveries';
import {SubmissionDetail} from '../screens/submissions/SubmissionDetail';
import {Trends} from '../screens/trends/Trends';
import {MemberFrame} from './components/MemberFrame';
import type {RouteParams} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<RouteParams>();

export type FirstScreen = 'SignIn' | 'ChooseOrganisation' | 'Tabs';

export function RootStack({
  firstScreen,
}: {
  firstScreen: FirstScreen;
}): ReactNode {
  const isMember = firstScreen === 'Tabs';
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenOptions={{headerShown: false}}
      layout={
        isMember
          ? ({state, children}) => (
              <MemberFrame state={state}>{children}</MemberFrame>
            )
          : undefined
      }>
      {isMember && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Submission" component={SubmissionDetail} />
          <Stack.Screen name="FillForm" component={FillForm} />
          <Stack.Screen name="Outbox" component={Outbox} />
          <Stack.Screen name="Profile" component={Profile} />
          <Stack.Screen name="Trends" component={Trends} />
          <Stack.Group
            screenLayout={({children}) => <AdminsOnly>{children}</AdminsOnly>}>
            <Stack.Screen name="Admin" component={Admin} />
            <Stack.Screen name="Units" component={Units} />
            <Stack.Screen name="Unit" component={Unit} />
            <Stack.Screen name="Members" component={Members} />
            <Stack.Screen name="Member" component={Member} />
            <Stack.Screen name="Forms" component={Forms} />
            <Stack.Screen name="FormBuilder" component={FormBuilder} />
            <Stack.Screen name="AlertRules" component={AlertRules} />
            <Stack.Screen name="AlertRule" component={AlertRule} />
            <Stack.Screen name="Deliveries" component={Deliveries} />
          </Stack.Group>
        </>
      )}
      {firstScreen === 'SignIn' ? (
        <Stack.Screen name="SignIn" component={SignIn} />
      ) : (
        <Stack.Screen
          name="ChooseOrganisation"
          component={ChooseOrganisation}
        />
      )}
      <Stack.Screen name="AcceptInvite" component={AcceptInvite} />
    </Stack.Navigator>
  );
}
