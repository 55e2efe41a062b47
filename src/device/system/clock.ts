import { uses24HourClock } from 'react-native-localize';
import type { Clock } from '../../shared/ports';

export const clock: Clock = {
  now: () => Date.now(),
  uses24HourFormat: uses24HourClock,
};
