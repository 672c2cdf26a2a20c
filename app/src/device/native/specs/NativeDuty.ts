import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** What On duty needs beyond notifee. DutyModule.kt implements it, and iOS has none. */
export interface Spec extends TurboModule {
  keepAwake(on: boolean): void;
  ring(on: boolean): void;
}

export default TurboModuleRegistry.get<Spec>('CrewlineDuty');
