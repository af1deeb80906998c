export { StatusScreen as default } from '../src/screens/StatusScreen';
