export { PersonScreen as default } from '../screens/setup/PersonScreen';
