export { StationScreen as default } from '../src/screens/StationScreen';
