export { pickTimeOfDay } from './pickTimeOfDay';
