export { SourceScreen as default } from '../screens/setup/SourceScreen';
