import type {
  SubmissionFilters,
  TaskFilters,
  TrendsQuery,
} from '@crewline/domain';
import type {
  NavigationState,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  NewForm: undefined;
  Submissions: Omit<SubmissionFilters, 'authorId'> | undefined;
  Alerts: undefined;
};

export type RouteParams = {
  /** `email` comes from an invite. `returning` is the earlier sign-in of someone on a shared device. */
  SignIn: {email?: string; returning?: string} | undefined;
  People: undefined;
  ChoosePin: undefined;
  /** `server` is the address that an invite link named, on a phone. */
  AcceptInvite: {code?: string; server?: string} | undefined;
  ChooseOrganisation: undefined;
  /** `openedFrom` has the screens that were closed to show the list, for Back to bring again. */
  Tabs:
    | (NavigatorScreenParams<TabParams> & {openedFrom?: NavigationState})
    | undefined;
  FillForm: {templateId: string; draftId?: string};
  Outbox: undefined;
  Submission: {id: string};
  Tasks: Partial<TaskFilters> | undefined;
  Task: {id: string};
  Profile: undefined;
  Trends: TrendsQuery | undefined;
  Admin: undefined;
  Units: undefined;
  Unit: {id: string};
  Members: undefined;
  Member: {id: string};
  Forms: undefined;
  /** The id `new` starts one. */
  FormBuilder: {id: string; example?: string; copyOf?: string};
  AlertRules: undefined;
  AlertRule: {id: string};
  Deliveries: undefined;
};

export type RouteName = keyof RouteParams;
/** What opens before an organisation does. */
export const ENTRANCES = [
  'SignIn',
  'People',
  'ChoosePin',
  'ChooseOrganisation',
] as const;
export type Entrance = (typeof ENTRANCES)[number];
export type Destination = {
  [Name in RouteName]: {name: Name; params?: RouteParams[Name]};
}[RouteName];
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's own
    interface RootParamList extends RouteParams {}
  }
}
