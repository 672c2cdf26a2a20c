import type {StackNavigationState} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gradient} from '../../components/basics/Gradient';
import {PushNotifier} from '../../screens/alerts/PushNotifier';
import {OutcomeToasts} from '../../screens/submissions/actions/OutcomeToasts';
import {SubmissionList} from '../../screens/submissions/SubmissionList';
import {useIsDesk} from '../../themes/useIsDesk';
import {listParamsIn} from '../listAddress';
import type {RouteParams} from '../routes';
import {sectionOf} from '../sections';
import {SideRail} from './SideRail';

const DESK_GUTTER_PX = 16;

interface MemberFrameProps {
  state: StackNavigationState<RouteParams>;
  children: ReactNode;
}

/** What surrounds a member's screens. On a desk the list lives here, so it keeps its place while records open beside it. */
export function MemberFrame({state, children}: MemberFrameProps): ReactNode {
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  const gutter = isDesk ? DESK_GUTTER_PX : 0;
  const route = state.routes[state.index];
  if (!route) return children;
  const section =
    sectionOf(route) ?? (route.name === 'Tabs' ? 'Home' : undefined);
  const openId =
    route.name === 'Submission'
      ? (route.params as RouteParams['Submission']).id
      : undefined;

  return (
    <View
      className={`flex-1 flex-row bg-page ${isDesk ? 'gap-0.5' : ''}`}
      style={{
        paddingLeft: insets.left + gutter,
        paddingRight: insets.right + gutter,
      }}>
      <PushNotifier />
      <OutcomeToasts />
      {isDesk && <Gradient />}
      {isDesk && <SideRail current={section} />}
      <View
        role="main"
        className={`flex-1 flex-row ${isDesk && section !== 'Submissions' ? 'pl-3' : ''}`}>
        {isDesk && section === 'Submissions' && (
          <View className="w-[43%] min-w-[300px] max-w-[480px]">
            <SubmissionList params={listParamsIn(state)} openId={openId} />
          </View>
        )}
        <View className="flex-1">{children}</View>
      </View>
    </View>
  );
}
