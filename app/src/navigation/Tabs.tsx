import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CommonActions} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {Alerts} from '../screens/alerts/Alerts';
import {NewForm} from '../screens/forms/NewForm';
import {Home} from '../screens/home/Home';
import {Submissions} from '../screens/submissions/Submissions';
import {useIsDesk} from '../themes/useIsDesk';
import {TabBar} from './components/TabBar';
import {WhileFocused} from './components/WhileFocused';
import type {ScreenProps, TabParams} from './routes';
import {hidesTabBar} from './useHideTabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs({route, navigation}: ScreenProps<'Tabs'>): ReactNode {
  const isDesk = useIsDesk();
  const openedFrom = route.params?.openedFrom;
  const leaveList =
    openedFrom && (() => navigation.dispatch(CommonActions.reset(openedFrom)));
  return (
    <Tab.Navigator
      // A browser's Back retraces every step. Android's leads to Home, and then out.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => <WhileFocused>{children}</WhileFocused>}
      tabBar={({state, descriptors}) => {
        const {key, name} = state.routes[state.index]!;
        const isHidden = isDesk || hidesTabBar(descriptors[key]!.options);
        return !isHidden && <TabBar current={name} />;
      }}>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="NewForm" component={NewForm} />
      <Tab.Screen name="Submissions">
        {() => <Submissions onBack={leaveList} />}
      </Tab.Screen>
      <Tab.Screen name="Alerts" component={Alerts} />
    </Tab.Navigator>
  );
}
