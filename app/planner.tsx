export { PlannerScreen as default } from '../src/screens/PlannerScreen';
