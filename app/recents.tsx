export { RecentsScreen as default } from '../src/screens/RecentsScreen';
