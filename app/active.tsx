export { ActiveJourneyScreen as default } from '../src/screens/ActiveJourneyScreen';
