// A browser fetches these together, when the first is opened.
export {Admin} from '../screens/admin/Admin';
export {Member} from '../screens/admin/Member';
export {Members} from '../screens/admin/Members';
export {Unit} from '../screens/admin/Unit';
export {Units} from '../screens/admin/Units';
export {Forms} from '../screens/builder/Forms';
export {AlertRule} from '../screens/rules/AlertRule';
export {AlertRules} from '../screens/rules/AlertRules';
export {Deliveries} from '../screens/rules/Deliveries';
