import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {withMemberTexts} from '../i18n/memberTexts';
import {AcceptInvite} from '../screens/account/AcceptInvite';
import {ChooseOrganisation} from '../screens/account/ChooseOrganisation';
import {AdminsOnly} from '../screens/admin/components/AdminsOnly';
import {FillForm} from '../screens/forms/FillForm';
import {Outbox} from '../screens/outbox/Outbox';
import {Profile} from '../screens/profile/Profile';
import {SubmissionDetail} from '../screens/submissions/SubmissionDetail';
import {Task} from '../screens/tasks/Task';
import {Tasks} from '../screens/tasks/Tasks';
import {MemberFrame} from './components/MemberFrame';
import {onDemand} from './onDemand';
import type {RouteParams} from './routes';
import {Tabs} from './Tabs';
import {withEveryStep} from './withEveryStep';

const loadAdmin = () => import('./adminScreens');
const Admin = onDemand('Admin', loadAdmin);
const Member = onDemand('Member', loadAdmin);
const Members = onDemand('Members', loadAdmin);
const Unit = onDemand('Unit', loadAdmin);
const Units = onDemand('Units', loadAdmin);
const Forms = onDemand('Forms', loadAdmin);
const AlertRule = onDemand('AlertRule', loadAdmin);
const AlertRules = onDemand('AlertRules', loadAdmin);
const Deliveries = onDemand('Deliveries', loadAdmin);
const FormBuilder = onDemand(
  'FormBuilder',
  () => import('../screens/builder/FormBuilder'),
);
const Trends = onDemand('Trends', () => import('../screens/trends/Trends'));

const Stack = createNativeStackNavigator<RouteParams>();

export function MemberStack(): ReactNode {
  const {i18n} = useTranslation();
  // Before any screen renders, which an effect would not be.
  useState(() => withMemberTexts(i18n));
  return (
    <Stack.Navigator
      initialRouteName="Tabs"
      UNSTABLE_router={withEveryStep}
      screenOptions={{headerShown: false}}
      layout={({state, children}) => (
        <MemberFrame state={state}>{children}</MemberFrame>
      )}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Submission" component={SubmissionDetail} />
      <Stack.Screen name="FillForm" component={FillForm} />
      <Stack.Screen name="Outbox" component={Outbox} />
      <Stack.Screen name="Tasks" component={Tasks} />
      <Stack.Screen name="Task" component={Task} />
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
      <Stack.Screen name="ChooseOrganisation" component={ChooseOrganisation} />
      <Stack.Screen name="AcceptInvite" component={AcceptInvite} />
    </Stack.Navigator>
  );
}
