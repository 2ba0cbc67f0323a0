export { StartTravelPrompt } from './components/StartTravelPrompt';
export { useArrive } from './hooks/useArrive';
export { TravellingScreen } from './screens/TravellingScreen';
