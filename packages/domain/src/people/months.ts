import { addMonths, formatDay } from '../day';

/** 1 is January. */
export const monthName = (month: number) => formatDay(addMonths('2000-01-01', month - 1), 'MMMM');
