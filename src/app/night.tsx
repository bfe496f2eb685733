export { NightScreen as default } from '../screens/night/NightScreen';
