export { StandbyScreen as default } from '../screens/standby/StandbyScreen';
