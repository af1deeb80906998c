export { JourneyScreen as default } from '../src/screens/JourneyScreen';
