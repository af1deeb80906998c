export { RootScreen as default } from '../src/screens/RootScreen';
