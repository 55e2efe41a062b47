import dayjs from 'dayjs';

const EVENING_HOUR = 18;
const MORNING_HOUR = 9;

export type QuickChoice = 'inOneHour' | 'thisEvening' | 'tomorrow';

export function getQuickChoiceTime(choice: QuickChoice, now: number): number {
  switch (choice) {
    case 'inOneHour':
      return now + 60 * 60_000;
    case 'thisEvening':
      return dayjs(now).hour(EVENING_HOUR).startOf('hour').valueOf();
    case 'tomorrow':
      return dayjs(now).add(1, 'day').hour(MORNING_HOUR).startOf('hour').valueOf();
  }
}

export function listQuickChoices(now: number): QuickChoice[] {
  const choices: QuickChoice[] = ['inOneHour', 'thisEvening', 'tomorrow'];
  return choices.filter((choice) => getQuickChoiceTime(choice, now) > now);
}
