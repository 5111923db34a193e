export { type ArrivalWarning, getArrivalWarning } from './arrival-warning';
export { type DayHours, getDayHours } from './day-hours';
export { getOpenStatus, type OpenState, type OpenStatus } from './open-status';
export type { PlaceHours } from './schedule';
