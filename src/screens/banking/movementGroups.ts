import type { Movement } from '../../api/transactionAccount';
import { getMonthKey } from '../../utils/dates';

export type GroupedMovement = {
  movement: Movement;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
};

/** Marks the month boundaries in `movements`, which must be sorted by date. */
export function groupMovementsByMonth(
  movements: Movement[],
): GroupedMovement[] {
  const months = movements.map(movement => getMonthKey(movement.date));
  return movements.map((movement, index) => ({
    movement,
    isFirstInMonth: months[index] !== months[index - 1],
    isLastInMonth: months[index] !== months[index + 1],
  }));
}
