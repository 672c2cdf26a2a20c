import {
  getFocusedRouteNameFromRoute,
  type StackNavigationState,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gradient} from '../../components/Gradient';
import {PushNotifier} from '../../screens/alerts/PushNotifier';
import {OutcomeToasts} from '../../screens/submissions/actions/OutcomeToasts';
import {SubmissionList} from '../../screens/submissions/SubmissionList';
import {useIsDesk} from '../../themes/useIsDesk';
import type {RouteName, RouteParams} from '../routes';
import {SideRail} from './SideRail';

/** The rail's item for each screen that is not a tab. */
const SECTIONS: Partial<Record<RouteName, string>> = {
  Outbox: 'Home',
  FillForm: 'NewForm',
  Submission: 'Submissions',
  Trends: 'Trends',
  Admin: 'Admin',
  Units: 'Admin',
  Unit: 'Admin',
  Members: 'Admin',
  Member: 'Admin',
  Forms: 'Admin',
  FormBuilder: 'Admin',
  AlertRules: 'Admin',
  AlertRule: 'Admin',
  Deliveries: 'Admin',
};

interface MemberFrameProps {
  state: StackNavigationState<RouteParams>;
  children: ReactNode;
}

/** What surrounds a member's screens. On a desk the list lives here, so it keeps its place while records open beside it. */
export function MemberFrame({state, children}: MemberFrameProps): ReactNode {
  const isDesk = useIsDesk();
  const route = state.routes[state.index];
  if (!route) return children;
  const section =
    route.name === 'Tabs'
      ? (getFocusedRouteNameFromRoute(route) ?? 'Home')
      : SECTIONS[route.name];
  const openId =
    route.name === 'Submission'
      ? (route.params as RouteParams['Submission']).id
      : undefined;

  return (
    <View className={`flex-1 flex-row bg-page ${isDesk ? 'gap-0.5 px-4' : ''}`}>
      <PushNotifier />
      <OutcomeToasts />
      {isDesk && <Gradient />}
      {isDesk && <SideRail current={section} />}
      <View
        role="main"
        className={`flex-1 flex-row ${isDesk && section !== 'Submissions' ? 'pl-3' : ''}`}>
        {isDesk && section === 'Submissions' && (
          <View className="w-[43%] min-w-[300px] max-w-[480px]">
            <SubmissionList openId={openId} />
          </View>
        )}
        <View className="flex-1">{children}</View>
      </View>
    </View>
  );
}
